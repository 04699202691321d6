import { FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { QueryContent } from '../QueryContent';
import { SectionLabel } from '../SectionLabel';
import { useContentStyle } from './useContentStyle';

const NO_RECORDS = [];

/**
 * A virtualized list of `query.data`, which loads further pages if the query has them. A label
 * precedes each record whose `getGroupTitle` differs from that of the record before it.
 */
export function GroupedList({
  query,
  getKey,
  getGroupTitle,
  getGroupColor,
  renderRecord,
  header,
  emptyState,
}) {
  const records = query.isSuccess ? query.data : NO_RECORDS;
  // Read during render: TanStack Query re-renders only for the result properties that were read.
  const canFetchNextPage = query.hasNextPage && !query.isFetching && !query.isError;

  function renderItem({ item, index }) {
    const title = getGroupTitle(item);
    const isFirstOfGroup = index === 0 || title !== getGroupTitle(records[index - 1]);
    return (
      <View style={styles.group}>
        {isFirstOfGroup && <SectionLabel color={getGroupColor?.(item)}>{title}</SectionLabel>}
        {renderRecord(item)}
      </View>
    );
  }

  function fetchNextPage() {
    if (canFetchNextPage) {
      query.fetchNextPage();
    }
  }

  return (
    <FlatList
      data={records}
      keyExtractor={getKey}
      renderItem={renderItem}
      initialNumToRender={7}
      windowSize={5}
      onEndReached={fetchNextPage}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.group}
      ListEmptyComponent={<QueryContent query={query}>{() => emptyState}</QueryContent>}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useContentStyle()}
    />
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
});
