import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './layout/Row';

/** `onStep` receives -1 or 1. `unit` names the period in the buttons' labels. */
export function PeriodSwitcher({ title, unit, hasPrevious = true, hasNext = true, onStep }) {
  return (
    <Row gap={0}>
      <IconButton
        icon="chevron-left"
        label={`Previous ${unit}`}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <AppText variant="rowTitle" role="heading" aria-live="polite" isCentered style={styles.title}>
        {title}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={`Next ${unit}`}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
