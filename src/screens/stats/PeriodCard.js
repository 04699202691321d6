import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PeriodSwitcher } from '../../components/PeriodSwitcher';
import { formatChange, formatPeriod } from '../../features/stats/periods';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { formatCount, formatMinutes, formatNumber, joinDetails } from '../../lib/formatText';
import { colors, spacing } from '../../theme/tokens';
import { BarChart } from './BarChart';

/** `firstDate` is the first date with a completion; there is nothing to see before it. */
export const PeriodCard = memo(function PeriodCard({ stats, firstDate, onStep }) {
  const today = useCurrentDate();
  const { period, minutes, sessionCount, doneCount, plannedCount, changePercent } = stats;
  return (
    <Card style={styles.card}>
      <View style={styles.switcher}>
        <PeriodSwitcher
          title={formatPeriod(period, today)}
          unit={period.unit}
          hasPrevious={period.firstDate > firstDate}
          hasNext={!stats.isInProgress}
          onStep={onStep}
        />
      </View>
      <View style={styles.summary}>
        <AppText variant="secondary" isCentered>
          <AppText variant="strong">{formatMinutes(minutes)}</AppText>
          {' · '}
          {joinDetails(
            formatCount(sessionCount, 'session'),
            plannedCount > 0 &&
              `${formatNumber(doneCount)} of ${formatNumber(plannedCount)} planned`,
          )}
        </AppText>
        {changePercent !== null && (
          <AppText variant="secondary" color={changePercent > 0 && colors.success} isCentered>
            {formatChange(stats)}
          </AppText>
        )}
      </View>
      <BarChart bars={stats.bars} unit={period.unit} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, gap: 0 },
  switcher: { marginHorizontal: -spacing.sm },
  summary: { gap: 2, marginBottom: spacing.md },
});
