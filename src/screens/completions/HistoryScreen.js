import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { CompletionCard } from '../../components/CompletionCard';
import { EmptyState } from '../../components/EmptyState';
import { CATEGORY_OPTIONS } from '../../components/forms/CategoryField';
import { ChipGroup } from '../../components/forms/Chip';
import { ChipScroller } from '../../components/forms/ChipScroller';
import { GroupedList } from '../../components/layout/GroupedList';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { CATEGORIES } from '../../features/categories/categories';
import { useCompletionHistory } from '../../features/completions/completionHooks';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { formatRelativeDate } from '../../lib/formatDate';

const FILTER_OPTIONS = [{ value: null, label: 'All' }, ...CATEGORY_OPTIONS];

export function HistoryScreen({ navigation }) {
  const today = useCurrentDate();
  const [category, setCategory] = useState(null);
  const query = useCompletionHistory(category);
  return (
    <Screen>
      <StackHeader title="History" />
      <GroupedList
        query={query}
        getKey={({ id }) => id}
        getGroupTitle={({ occurrenceDate }) => formatRelativeDate(occurrenceDate, today)}
        renderRecord={(completion) => <CompletionCard {...completion} />}
        header={
          <ChipScroller>
            <ChipGroup
              label="Category filter"
              options={FILTER_OPTIONS}
              value={category}
              style={styles.filter}
              onChange={setCategory}
            />
          </ChipScroller>
        }
        emptyState={
          <EmptyState
            icon={CATEGORIES[category]?.icon ?? 'history'}
            title={category ? `Nothing in ${CATEGORIES[category].label} yet` : 'Nothing logged yet'}
            message="Every session you log shows up here."
          >
            <Button
              label="Quick log"
              icon="plus"
              onPress={() => navigation.navigate('CompletionEditor', { date: today })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { flexWrap: 'nowrap' },
});
