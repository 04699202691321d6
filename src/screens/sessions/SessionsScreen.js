import { Fragment } from 'react';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabHeader } from '../../components/layout/TabHeader';
import { QueryContent } from '../../components/QueryContent';
import { ReminderBanner } from '../../components/ReminderBanner';
import { SectionLabel } from '../../components/SectionLabel';
import { CATEGORIES, CATEGORY_IDS } from '../../features/categories/categories';
import { useScheduleSummaries } from '../../features/occurrences/occurrenceHooks';
import { joinDetails } from '../../lib/formatText';
import { categoryColors } from '../../theme/tokens';
import { BreakButtons } from './BreakButtons';
import { EmptySessions } from './EmptySessions';
import { SessionCard } from './SessionCard';

function describeCounts(summaries) {
  if (summaries.length === 0) {
    return 'Your training plan';
  }
  const pausedCount = summaries.filter(({ schedule }) => schedule.paused).length;
  const activeCount = summaries.length - pausedCount;
  return joinDetails(
    activeCount && `${activeCount} active`,
    pausedCount && `${pausedCount} paused`,
  );
}

function SessionGroups({ summaries }) {
  return CATEGORY_IDS.map((category) => {
    const group = summaries.filter(({ schedule }) => schedule.category === category);
    return (
      group.length > 0 && (
        <Fragment key={category}>
          <SectionLabel color={categoryColors[category]}>{CATEGORIES[category].label}</SectionLabel>
          {group.map((summary) => (
            <SessionCard key={summary.schedule.id} summary={summary} />
          ))}
        </Fragment>
      )
    );
  });
}

export function SessionsScreen({ navigation }) {
  const query = useScheduleSummaries();
  return (
    <Screen>
      <TabHeader eyebrow={query.data && describeCounts(query.data)} title="Sessions">
        <IconButton
          icon="plus"
          label="Add session"
          variant="primary"
          onPress={() => navigation.navigate('SessionEditor')}
        />
      </TabHeader>
      <ScrollContent>
        <QueryContent query={query}>
          {(summaries) =>
            summaries.length === 0 ? (
              <EmptySessions />
            ) : (
              <>
                <ReminderBanner />
                <BreakButtons schedules={summaries.map(({ schedule }) => schedule)} />
                <SessionGroups summaries={summaries} />
              </>
            )
          }
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
