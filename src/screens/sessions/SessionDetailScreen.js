import { useCallback, useState } from 'react';

import { Button } from '../../components/Button';
import { FigureCard } from '../../components/FigureCard';
import { CategoryTile } from '../../components/IconTile';
import { ItemSummary } from '../../components/ItemSummary';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { OccurrenceSheet } from '../../components/occurrences/OccurrenceSheet';
import { QueryContent } from '../../components/QueryContent';
import { useOccurrenceReader, useScheduleDetail } from '../../features/occurrences/occurrenceHooks';
import { describeRecurrence } from '../../features/schedules/recurrence';
import { useSettings } from '../../features/settings/settingsHooks';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { formatInlineDate } from '../../lib/formatDate';
import { formatMinutes, joinDetails } from '../../lib/formatText';
import { describePause } from './describePause';
import { OccurrenceCalendar } from './OccurrenceCalendar';
import { PauseButton } from './PauseButton';

function SessionDetail({ detail: { schedule, streaks, totals, nextDate, calendar }, onOpenDate }) {
  const today = useCurrentDate();
  const { weekStart } = useSettings();
  const nextText = nextDate && `Next: ${formatInlineDate(nextDate, today)}`;
  return (
    <>
      <ItemSummary
        tile={<CategoryTile category={schedule.category} />}
        title={schedule.title}
        titleVariant="heading"
        details={joinDetails(
          describeRecurrence(schedule, weekStart),
          formatMinutes(schedule.plannedMinutes),
          schedule.paused ? describePause(schedule, today) : nextText,
        )}
      />
      <FigureCard
        figures={[
          { name: 'Current streak', label: 'Streak', value: streaks.current, isStreak: true },
          { name: 'Longest streak', label: 'Longest', value: streaks.longest },
          { name: 'Total minutes', label: 'Minutes', value: totals.minutes },
        ]}
      />
      <OccurrenceCalendar calendar={calendar} onOpenDate={onOpenDate} />
      <PauseButton schedule={schedule} />
    </>
  );
}

export function SessionDetailScreen({ navigation, route }) {
  const { scheduleId } = route.params;
  const query = useScheduleDetail(scheduleId);
  const readOccurrence = useOccurrenceReader();
  const [openOccurrence, setOpenOccurrence] = useState(null);
  const openDate = useCallback(
    (date) => readOccurrence({ scheduleId, date }, setOpenOccurrence),
    [readOccurrence, scheduleId],
  );

  function openEditor() {
    const { schedule, totals } = query.data;
    navigation.navigate('SessionEditor', { schedule, hasCompletions: totals.sessionCount > 0 });
  }

  return (
    <Screen>
      <StackHeader
        action={
          query.data && (
            <Button
              label="Edit"
              aria-label="Edit session"
              variant="link"
              isSmall
              onPress={openEditor}
            />
          )
        }
      />
      <ScrollContent>
        <QueryContent query={query}>
          {(detail) => detail && <SessionDetail detail={detail} onOpenDate={openDate} />}
        </QueryContent>
      </ScrollContent>
      {openOccurrence && (
        <OccurrenceSheet occurrence={openOccurrence} onClose={() => setOpenOccurrence(null)} />
      )}
    </Screen>
  );
}
