import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Hint } from '../../components/Hint';
import { Row } from '../../components/layout/Row';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { formatShortDate } from '../../lib/formatDate';
import { formatCount } from '../../lib/formatText';
import { colors, spacing } from '../../theme/tokens';
import { InsightCard } from './InsightCard';
import { RATING_SERIES, TrendChart } from './TrendChart';

function describeWeek({ firstDate, minutes, mood, energy }, today) {
  const ratings =
    mood === null ? 'no journal entry' : `mood ${mood.toFixed(1)}, energy ${energy.toFixed(1)}`;
  return `Week of ${formatShortDate(firstDate, today)}: ${formatCount(minutes, 'minute')}, ${ratings}.`;
}

function Legend() {
  return (
    <Row isWrapping aria-hidden style={styles.legend}>
      {RATING_SERIES.map(({ label, color, dashArray }) => (
        <Row key={label} gap={6}>
          <Svg width={20} height={4}>
            <Path d="M0 2H20" stroke={color} strokeWidth={2.5} strokeDasharray={dashArray} />
          </Svg>
          <AppText variant="caption">{label}</AppText>
        </Row>
      ))}
      <Row gap={6}>
        <View style={styles.minutesSwatch} />
        <AppText variant="caption">Minutes</AppText>
      </Row>
    </Row>
  );
}

export function TrendCard({ weeks }) {
  const today = useCurrentDate();
  const hasRatings = weeks.some(({ mood }) => mood !== null);
  return (
    <InsightCard title="Training and how you felt" subtitle="Week by week, the past 12 weeks">
      <View
        accessible
        role="img"
        aria-label={weeks.map((week) => describeWeek(week, today)).join(' ')}
      >
        <TrendChart weeks={weeks} />
      </View>
      <Legend />
      {!hasRatings && <Hint>Write in your journal to see your mood and energy here.</Hint>}
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', columnGap: spacing.lg },
  minutesSwatch: { width: 10, height: 10, borderRadius: 2, backgroundColor: colors.accent },
});
