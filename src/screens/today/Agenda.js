import { useNavigation } from '@react-navigation/native';

import { CompletionCard } from '../../components/CompletionCard';
import { useLogPlannedMinutes } from '../../features/occurrences/occurrenceHooks';
import { OccurrenceRow } from './OccurrenceRow';
import { SummaryCard } from './SummaryCard';

export function Agenda({ agenda, trainingStreak, onOpenOccurrence }) {
  const navigation = useNavigation();
  const logPlannedMinutes = useLogPlannedMinutes();
  return (
    <>
      <SummaryCard agenda={agenda} trainingStreak={trainingStreak} />
      {agenda.occurrences.map((occurrence) => (
        <OccurrenceRow
          key={`${occurrence.schedule.id} ${occurrence.date}`}
          occurrence={occurrence}
          onOpenDetail={() =>
            navigation.navigate('SessionDetail', { scheduleId: occurrence.schedule.id })
          }
          onOpenSheet={() => onOpenOccurrence(occurrence)}
          onLogPlannedMinutes={() => logPlannedMinutes(occurrence)}
        />
      ))}
      {agenda.quickLogs.map((completion) => (
        <CompletionCard key={completion.id} completion={completion} />
      ))}
    </>
  );
}
