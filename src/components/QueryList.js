import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useColumnPadding } from '../hooks/useLayout';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { spacing } from '../theme/tokens';
import { hasDisplayableData } from '../utils/queryState';
import { EmptyView } from './EmptyView';
import { ListCell } from './ListCell';
import { LoadingView } from './LoadingView';
import { PageFooter } from './PageFooter';
import { QueryPlaceholder } from './QueryPlaceholder';
import { StaleDataCallout } from './StaleDataCallout';

const getItemId = item => item.id;

/**
 * A screen body that shows `query.data.items` as one grouped list and loads pages as it scrolls.
 * `header` scrolls with the list, `footer` is fixed, and `empty` holds the props of EmptyView.
 */
export function QueryList({
  query,
  renderItem,
  getKey = getItemId,
  header,
  footer,
  empty,
  isWide,
}) {
  const columnPadding = useColumnPadding({ isWide });
  const refreshProps = usePullToRefresh();
  const hasData = hasDisplayableData(query);
  const items = hasData ? query.data.items : [];

  return (
    <View style={styles.page}>
      <FlashList
        {...refreshProps}
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === items.length - 1}>
            {renderItem({ item, index })}
          </ListCell>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <StaleDataCallout query={query} />
            {header}
            {/* Adds a gap above the list only when something precedes it. */}
            <View />
          </View>
        }
        ListEmptyComponent={hasData ? <EmptyView {...empty} /> : <QueryPlaceholder query={query} />}
        ListFooterComponent={query.isFetchingNextPage ? <LoadingView /> : null}
        onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={columnPadding}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {footer ? <PageFooter>{footer}</PageFooter> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { gap: spacing.md },
});
