import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { OccurrenceSheet } from '../components/occurrences/OccurrenceSheet';
import { useLogPlannedMinutes, useOccurrenceReader } from '../features/occurrences/occurrenceHooks';
import { parseReminderId } from '../features/reminders/reminderId';
import { getStaleReminderMessage } from '../features/reminders/staleReminder';
import { useServices } from '../hooks/useServices';
import { useHasUnsavedInput } from '../hooks/useUnsavedInput';
import { getEarlierDate, toLocalDate } from '../lib/calendarDate';
import { showMessage } from '../lib/toast';

/** Acts on a tapped reminder. A form with unsaved input stays open underneath the response. */
export function ReminderResponder() {
  const navigation = useNavigation();
  const { notifier, clock } = useServices();
  const hasUnsavedInput = useHasUnsavedInput();
  const readOccurrence = useOccurrenceReader();
  const logPlannedMinutes = useLogPlannedMinutes();
  const [openOccurrences, setOpenOccurrences] = useState([]);

  /** Closes every screen and occurrence sheet, and selects `date` on Today. */
  function returnToToday(date, today) {
    setOpenOccurrences([]);
    const params = { date, selectedOn: today };
    navigation.navigate('Tabs', { screen: 'Today', params }, { pop: true });
  }

  function respondToJournalReminder(date, today) {
    if (!hasUnsavedInput) {
      returnToToday(today, today);
    } else if (navigation.getCurrentRoute().name === 'JournalEditor') {
      // Navigating would replace the entry that the player is writing.
      return;
    }
    navigation.navigate('JournalEditor', { date: getEarlierDate(date, today) });
  }

  function respondToSessionReminder(occurrence, action, today) {
    const staleMessage = getStaleReminderMessage(occurrence, today);
    if (!hasUnsavedInput) {
      returnToToday(staleMessage ? today : occurrence.date, today);
    }
    if (staleMessage) {
      showMessage(staleMessage);
    } else if (action === 'markDone') {
      logPlannedMinutes(occurrence);
    } else {
      setOpenOccurrences((occurrences) => [...occurrences, occurrence]);
    }
  }

  const handleResponse = useEffectEvent(({ id, action }) => {
    const { scheduleId, date } = parseReminderId(id);
    const today = toLocalDate(clock.getNow());
    if (scheduleId === null) {
      respondToJournalReminder(date, today);
    } else {
      readOccurrence({ scheduleId, date }, (occurrence) =>
        respondToSessionReminder(occurrence, action, today),
      );
    }
  });

  useEffect(
    () => notifier.subscribeToResponses((response) => handleResponse(response)),
    [notifier],
  );

  // A second tap opens its sheet over a first one that has unsaved input.
  return openOccurrences.map((occurrence, index) => (
    <OccurrenceSheet
      key={`${index} ${occurrence.schedule.id} ${occurrence.date}`}
      occurrence={occurrence}
      onClose={() => setOpenOccurrences((occurrences) => occurrences.slice(0, index))}
    />
  ));
}
