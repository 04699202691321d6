import { formatNumber } from '../lib/formatText';
import { colors } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './layout/Row';

export function FireIcon({ size }) {
  return (
    <Row testID="fire-icon">
      <Icon name="fire" size={size} color={colors.streak} />
    </Row>
  );
}

/** A current streak, with fire while it is active. `text` replaces the bare number. */
export function StreakBadge({ name = 'Current streak', count, text = formatNumber(count) }) {
  const isActive = count > 0;
  return (
    <Row accessible role="group" aria-label={`${name}: ${formatNumber(count)}`} gap={2}>
      {isActive && <FireIcon size={17} />}
      <AppText variant="strong" color={isActive ? colors.streak : colors.textMuted}>
        {text}
      </AppText>
    </Row>
  );
}
