import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ItemSummary } from '../../components/ItemSummary';
import { useSettings } from '../../features/settings/settingsHooks';
import { formatPeriod, getPeriod } from '../../features/stats/periods';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { formatShortDate } from '../../lib/formatDate';
import { formatCount, formatNumber, joinDetails } from '../../lib/formatText';
import { colors } from '../../theme/tokens';
import { InsightCard } from './InsightCard';

function PersonalBest({ icon, title, details, minutes }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${title}: ${formatCount(minutes, 'minute')}, ${details}`}
    >
      <ItemSummary
        tile={<IconTile icon={icon} color={colors.streak} />}
        title={title}
        titleVariant="strong"
        details={details}
        trailing={
          <View style={styles.figure}>
            <AppText variant="figureSmall">{formatNumber(minutes)}</AppText>
            <AppText variant="label" isCompact>
              Min
            </AppText>
          </View>
        }
      />
    </View>
  );
}

export function PersonalBestsCard({ personalBests: { session, week, month } }) {
  const today = useCurrentDate();
  const { weekStart } = useSettings();
  const describePeriod = (unit, date) => formatPeriod(getPeriod(unit, date, weekStart), today);
  return (
    <InsightCard title="Personal bests">
      <PersonalBest
        icon="timer-outline"
        title="Longest session"
        details={joinDetails(session.title, formatShortDate(session.occurrenceDate, today))}
        minutes={session.minutes}
      />
      <PersonalBest
        icon="medal-outline"
        title="Biggest week"
        details={describePeriod('week', week.date)}
        minutes={week.minutes}
      />
      <PersonalBest
        icon="trophy-outline"
        title="Biggest month"
        details={describePeriod('month', month.date)}
        minutes={month.minutes}
      />
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'flex-end' },
});
