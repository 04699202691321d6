import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { CategoryTile } from '../../components/IconTile';
import { ItemSummary } from '../../components/ItemSummary';
import { Row } from '../../components/layout/Row';
import { StreakBadge } from '../../components/StreakBadge';
import { describeRecurrence } from '../../features/schedules/recurrence';
import { useSettings } from '../../features/settings/settingsHooks';
import { useCurrentDate, useIs24Hour } from '../../hooks/useCurrentDate';
import { formatInlineDate, formatTime } from '../../lib/formatDate';
import { formatNumber, joinDetails } from '../../lib/formatText';
import { colors, spacing } from '../../theme/tokens';
import { describePause } from './describePause';

function StateLine({ schedule }) {
  const today = useCurrentDate();
  const activeText =
    schedule.startDate > today ? `Starts ${formatInlineDate(schedule.startDate, today)}` : 'Active';
  const color = schedule.paused ? colors.textSecondary : colors.success;
  return (
    <Row gap={spacing.xs}>
      <Icon name={schedule.paused ? 'pause-circle' : 'circle-medium'} size={14} color={color} />
      <AppText variant="secondary" color={color} style={styles.state}>
        {schedule.paused ? describePause(schedule, today) : activeText}
      </AppText>
    </Row>
  );
}

export const SessionCard = memo(function SessionCard({ summary: { schedule, streaks } }) {
  const navigation = useNavigation();
  const { weekStart } = useSettings();
  const is24Hour = useIs24Hour();
  const longestStreak = formatNumber(streaks.longest);
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('SessionDetail', { scheduleId: schedule.id })}
    >
      <ItemSummary
        tile={<CategoryTile category={schedule.category} />}
        title={schedule.title}
        details={joinDetails(
          describeRecurrence(schedule, weekStart),
          schedule.reminderOn && formatTime(schedule.reminderTime, is24Hour),
        )}
        trailing={
          <View style={styles.streaks}>
            <StreakBadge count={streaks.current} />
            <View accessible role="group" aria-label={`Longest streak: ${longestStreak}`}>
              <AppText variant="secondary" isCompact>
                Best {longestStreak}
              </AppText>
            </View>
          </View>
        }
      >
        <StateLine schedule={schedule} />
      </ItemSummary>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  state: { flexShrink: 1 },
  streaks: { alignItems: 'flex-end', gap: 2 },
});
