import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { ReadError } from '../../components/QueryContent';
import { useJournalDay } from '../../features/journal/journalHooks';
import { JournalForm } from './JournalForm';

/** Edits the entry of `route.params.date`, starting from its draft if there is one. */
export function JournalEditorScreen({ navigation, route }) {
  const query = useJournalDay(route.params.date);
  if (query.data) {
    return (
      <JournalForm
        key={query.data.date}
        journalDay={query.data}
        onDateChange={(date) => navigation.setParams({ date })}
      />
    );
  }
  return (
    <Screen>
      <StackHeader title="Journal" isEditor />
      <ScrollContent>{query.isError && <ReadError onRetry={query.refetch} />}</ScrollContent>
    </Screen>
  );
}
