import { FlatList, StyleSheet, View } from 'react-native';

import { useConnectivity } from '../hooks/useConnectivity';
import { spacing } from '../theme';
import ErrorNotice from './ErrorNotice';
import { RowGroupItem } from './RowGroup';
import Spinner from './Spinner';

function NextPageStatus({ query }) {
  const { isOffline } = useConnectivity();
  if (query.isFetchingNextPage) return <Spinner />;
  if (isOffline) return null;
  // The first page can fail while the list shows rows from another query.
  if (query.isLoadingError) return <ErrorNotice error={query.error} onRetry={() => query.refetch()} />;
  return query.isFetchNextPageError && <ErrorNotice error={query.error} onRetry={() => query.fetchNextPage()} />;
}

/**
 * The virtualized list of a Screen.
 * - `isGrouped`: the rows share one card; otherwise they are spaced apart.
 * - `pagedQuery`: its next page loads when the end comes into view.
 */
export default function ScreenList({
  data,
  renderRow,
  header,
  footer,
  emptyState,
  isGrouped,
  pagedQuery,
  ...listProps
}) {
  function renderItem({ item, index }) {
    if (!isGrouped) return <View style={styles.spacedRow}>{renderRow(item, index)}</View>;
    return (
      <RowGroupItem isFirst={index === 0} isLast={index === data.length - 1}>
        {renderRow(item, index)}
      </RowGroupItem>
    );
  }

  function loadNextPage() {
    if (pagedQuery?.hasNextPage && !pagedQuery.isFetching && !pagedQuery.isError) pagedQuery.fetchNextPage();
  }

  return (
    <FlatList
      data={data}
      renderItem={renderItem}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        <View style={styles.footer}>
          {pagedQuery && data.length > 0 && <NextPageStatus query={pagedQuery} />}
          {footer}
        </View>
      }
      onEndReached={loadNextPage}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={5}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.tight, paddingBottom: spacing.card },
  header: { gap: spacing.medium, marginBottom: spacing.medium },
  footer: { gap: spacing.medium },
  spacedRow: { marginBottom: spacing.medium },
});
