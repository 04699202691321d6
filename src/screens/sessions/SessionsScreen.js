import { IconButton } from '../../components/IconButton';
import { GroupedList } from '../../components/layout/GroupedList';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { ReminderBanner } from '../../components/ReminderBanner';
import { CATEGORIES } from '../../features/categories/categories';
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
      <GroupedList
        query={query}
        getKey={({ schedule }) => schedule.id}
        getGroupTitle={({ schedule }) => CATEGORIES[schedule.category].label}
        getGroupColor={({ schedule }) => categoryColors[schedule.category]}
        renderRecord={(summary) => <SessionCard summary={summary} />}
        header={
          query.isSuccess && query.data.length > 0 ? (
            <>
              <ReminderBanner />
              <BreakButtons schedules={query.data.map(({ schedule }) => schedule)} />
            </>
          ) : null
        }
        emptyState={<EmptySessions />}
      />
    </Screen>
  );
}
