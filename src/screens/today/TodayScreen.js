import { useCallback, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { useIsNarrow } from '../../components/layout/screenSize';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabHeader } from '../../components/layout/TabHeader';
import { OccurrenceSheet } from '../../components/occurrences/OccurrenceSheet';
import { QueryContent } from '../../components/QueryContent';
import { ReminderBanner } from '../../components/ReminderBanner';
import { useToday } from '../../features/today/todayHooks';
import { useBackground } from '../../hooks/useAppState';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { formatDate, formatLongDate, getRelativeDayName } from '../../lib/formatDate';
import { spacing } from '../../theme/tokens';
import { Agenda } from './Agenda';
import { BackupPrompt } from './BackupPrompt';
import { BreakNotice } from './BreakNotice';
import { DayStrip } from './DayStrip';
import { EmptyAgenda } from './EmptyAgenda';
import { JournalStatus } from './JournalStatus';

const FLOATING_BUTTON_CLEARANCE = 96;

/** A selection lasts for the day on which it was made, so midnight returns the strip to today. */
function findSelectedAgenda({ agendas, today }, selection) {
  const selectedDate = selection?.selectedOn === today ? selection.date : today;
  return agendas.find(({ date }) => date === selectedDate) ?? agendas.at(-1);
}

/** Returns the strip to today when the tab is pressed or the app is left. */
function useSelectionReset(navigation) {
  const clearSelection = useCallback(
    () => navigation.setParams({ selectedOn: null }),
    [navigation],
  );
  useEffect(() => navigation.addListener('tabPress', clearSelection), [navigation, clearSelection]);
  useBackground(clearSelection);
}

export function TodayScreen({ navigation, route }) {
  const today = useCurrentDate();
  const isNarrow = useIsNarrow();
  const query = useToday();
  useSelectionReset(navigation);
  // A route parameter, so that navigating here from a reminder closes the sheet.
  const openOccurrence = route.params?.openOccurrence;
  const setOpenOccurrence = useCallback(
    (occurrence) => navigation.setParams({ openOccurrence: occurrence }),
    [navigation],
  );
  const selectDate = useCallback(
    (date) => navigation.setParams({ date, selectedOn: today }),
    [navigation, today],
  );

  const agenda = query.data && findSelectedAgenda(query.data, route.params);
  const date = agenda?.date ?? today;
  const hasRows = agenda?.occurrences.length > 0 || agenda?.quickLogs.length > 0;
  const openQuickLog = () => navigation.navigate('CompletionEditor', { date });

  return (
    <Screen>
      <TabHeader
        eyebrow={formatLongDate(date)}
        title={getRelativeDayName(date, query.data?.today ?? today) ?? formatDate(date, 'EEEE')}
      >
        <IconButton
          icon="cog-outline"
          label="Settings"
          variant="filled"
          onPress={() => navigation.navigate('Settings')}
        />
      </TabHeader>
      <ScrollContent style={hasRows && styles.content}>
        <QueryContent query={query}>
          {({ agendas, schedules, trainingStreak, journal, firstHistoryDate }) => (
            <>
              <DayStrip agendas={agendas} selectedDate={date} onSelect={selectDate} />
              <ReminderBanner />
              <BreakNotice schedules={schedules} />
              {hasRows ? (
                <Agenda
                  agenda={agenda}
                  trainingStreak={trainingStreak}
                  onOpenOccurrence={setOpenOccurrence}
                />
              ) : (
                <EmptyAgenda
                  isToday={agenda === agendas.at(-1)}
                  trainingStreak={trainingStreak}
                  onQuickLog={openQuickLog}
                />
              )}
              <JournalStatus {...journal} />
              <BackupPrompt
                firstHistoryDate={firstHistoryDate}
                hasSchedules={schedules.length > 0}
              />
            </>
          )}
        </QueryContent>
      </ScrollContent>
      {hasRows && !query.isError && (
        <Button
          label="Quick log"
          icon="plus"
          isRound
          isSmall={isNarrow}
          style={styles.floatingButton}
          onPress={openQuickLog}
        />
      )}
      {openOccurrence && (
        <OccurrenceSheet occurrence={openOccurrence} onClose={() => setOpenOccurrence(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  floatingButton: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});
