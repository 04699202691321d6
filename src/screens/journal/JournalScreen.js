import { useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FigureCard } from '../../components/FigureCard';
import { IconButton } from '../../components/IconButton';
import { GroupedList } from '../../components/layout/GroupedList';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabHeader } from '../../components/layout/TabHeader';
import { ReadError } from '../../components/QueryContent';
import { useJournalEntries, useJournalSummary } from '../../features/journal/journalHooks';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { getMonth } from '../../lib/calendarDate';
import { formatMonth } from '../../lib/formatDate';
import { formatCount } from '../../lib/formatText';
import { DraftCard, EntryCard } from './EntryCard';
import { NoMatches, SearchField } from './SearchField';

function JournalHeader({ summary: { entryCount, streaks, draftDates }, onSearch }) {
  return (
    <>
      {entryCount > 0 && (
        <>
          <FigureCard
            figures={[
              {
                name: 'Current streak',
                label: 'Writing streak',
                value: streaks.current,
                isStreak: true,
              },
              { name: 'Longest streak', label: 'Longest', value: streaks.longest },
            ]}
          />
          <SearchField onSearch={onSearch} />
        </>
      )}
      {draftDates.map((date) => (
        <DraftCard key={date} date={date} />
      ))}
    </>
  );
}

function describeEntryCount({ entryCount }) {
  return entryCount > 0 ? formatCount(entryCount, 'entry', 'entries') : 'Two minutes a day';
}

export function JournalScreen({ navigation }) {
  const today = useCurrentDate();
  const [searchText, setSearchText] = useState('');
  const summaryQuery = useJournalSummary();
  const entriesQuery = useJournalEntries(searchText);
  const summary = summaryQuery.data;
  const openTodayEntry = () => navigation.navigate('JournalEditor', { date: today });

  function refetchQueries() {
    summaryQuery.refetch();
    entriesQuery.refetch();
  }

  const firstEntryPrompt = (
    <EmptyState
      icon="notebook-outline"
      title="Your first entry starts your streak."
      message="Note what went well and what to work on next."
    >
      <Button label="Write today" onPress={openTodayEntry} />
    </EmptyState>
  );

  return (
    <Screen>
      <TabHeader eyebrow={summary && describeEntryCount(summary)} title="Journal">
        <IconButton
          icon="pencil-outline"
          label="Write entry"
          variant="primary"
          onPress={openTodayEntry}
        />
      </TabHeader>
      {summaryQuery.isError && (
        <ScrollContent>
          <ReadError onRetry={refetchQueries} />
        </ScrollContent>
      )}
      {summaryQuery.isSuccess && (
        <GroupedList
          query={entriesQuery}
          getKey={({ id }) => id}
          getGroupTitle={({ date }) => formatMonth(getMonth(date))}
          renderRecord={(entry) => <EntryCard {...entry} searchText={searchText} />}
          header={<JournalHeader summary={summary} onSearch={setSearchText} />}
          emptyState={summary.entryCount === 0 ? firstEntryPrompt : <NoMatches />}
        />
      )}
    </Screen>
  );
}
