import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CategoryTile } from '../../components/IconTile';
import { ItemSummary } from '../../components/ItemSummary';
import { Row } from '../../components/layout/Row';
import { StreakBadge } from '../../components/StreakBadge';
import { Touchable } from '../../components/Touchable';
import { useIs24Hour } from '../../hooks/useCurrentDate';
import { formatTime } from '../../lib/formatDate';
import { formatMinutes, joinDetails } from '../../lib/formatText';
import { spacing } from '../../theme/tokens';
import { CheckButton } from './CheckButton';

function describeOccurrence({ schedule, status, completion }, is24Hour) {
  if (completion) {
    return `${formatMinutes(completion.minutes)} done`;
  }
  if (status === 'skipped') {
    return 'Skipped';
  }
  return joinDetails(
    formatMinutes(schedule.plannedMinutes),
    schedule.reminderOn && formatTime(schedule.reminderTime, is24Hour),
  );
}

export const OccurrenceRow = memo(function OccurrenceRow({
  occurrence,
  onOpenSheet,
  onLogPlannedMinutes,
}) {
  const navigation = useNavigation();
  const { schedule, status, streak } = occurrence;
  const { title, category } = occurrence.completion ?? schedule;
  const is24Hour = useIs24Hour();
  return (
    <Card style={styles.card}>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate('SessionDetail', { scheduleId: schedule.id })}
      >
        <ItemSummary tile={<CategoryTile category={category} />} title={title}>
          <Row gap={spacing.sm} isWrapping>
            <AppText variant="secondary">{describeOccurrence(occurrence, is24Hour)}</AppText>
            {streak > 0 && <StreakBadge count={streak} />}
          </Row>
        </ItemSummary>
      </Touchable>
      <CheckButton
        title={title}
        status={status}
        onPress={() => onOpenSheet(occurrence)}
        onLogPlannedMinutes={() => onLogPlannedMinutes(occurrence)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  summary: { flex: 1 },
});
