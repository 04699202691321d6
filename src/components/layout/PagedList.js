import { FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { ReadError } from '../QueryContent';
import { SectionLabel } from '../SectionLabel';
import { useContentStyle } from './useContentStyle';

/**
 * A virtualized list over a paged query. A label precedes each record whose `getGroupTitle` differs
 * from that of the record before it.
 */
export function PagedList({ query, getGroupTitle, renderRecord, header, emptyState }) {
  const records = query.data ?? [];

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
    if (query.hasNextPage && !query.isFetching && !query.isError) {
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
      ListEmptyComponent={query.isSuccess ? emptyState : null}
      ListFooterComponent={query.isError ? <ReadError onRetry={query.refetch} /> : null}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useContentStyle()}
    />
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
});
