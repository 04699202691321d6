import { memo } from 'react';

import { CompletionCard } from '../../components/CompletionCard';
import { useLogPlannedMinutes } from '../../features/occurrences/occurrenceHooks';
import { OccurrenceRow } from './OccurrenceRow';
import { SummaryCard } from './SummaryCard';

export const Agenda = memo(function Agenda({ agenda, trainingStreak, onOpenOccurrence }) {
  const logPlannedMinutes = useLogPlannedMinutes();
  return (
    <>
      <SummaryCard agenda={agenda} trainingStreak={trainingStreak} />
      {agenda.occurrences.map((occurrence) => (
        <OccurrenceRow
          key={`${occurrence.schedule.id} ${occurrence.date}`}
          occurrence={occurrence}
          onOpenSheet={onOpenOccurrence}
          onLogPlannedMinutes={logPlannedMinutes}
        />
      ))}
      {agenda.quickLogs.map((completion) => (
        <CompletionCard key={completion.id} {...completion} />
      ))}
    </>
  );
});
