import { FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { QueryContent } from '../QueryContent';
import { SectionLabel } from '../SectionLabel';
import { useContentStyle } from './useContentStyle';

/**
 * A virtualized list over a paged query. A label precedes each record whose `getGroupTitle` differs
 * from that of the record before it.
 */
export function PagedList({ query, getGroupTitle, renderRecord, header, emptyState }) {
  const records = query.data ?? [];
  // Read during render: TanStack Query re-renders only for the result properties that were read.
  const canFetchNextPage = !query.isFetching && query.hasNextPage && !query.isError;

  function renderItem({ item, index }) {
    const title = getGroupTitle(item);
    const isFirstOfGroup = index === 0 || title !== getGroupTitle(records[index - 1]);
    return (
      <View style={styles.group}>
        {isFirstOfGroup && <SectionLabel>{title}</SectionLabel>}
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
      data={query.isError ? [] : records}
      renderItem={renderItem}
      initialNumToRender={7}
      windowSize={7}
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
