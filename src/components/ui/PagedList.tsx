import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useBottomEdgeScroll } from '../../hooks/useBottomEdgeScroll';
import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing, useTheme } from '../../styles';
import { Button } from './Button';
import { Divider, RowGroupItem } from './Card';
import { QueryView } from './QueryView';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  empty: ReactElement;
  /** `grouped` rows share one card, `divided` rows have hairlines between them, and `spaced` rows a gap. */
  appearance?: 'grouped' | 'divided' | 'spaced';
  header?: ReactElement;
  /** The number of leading items that `header` shows instead of the list. */
  headerItemCount?: number;
  skeleton: ReactElement;
}

function Gap() {
  return <View style={styles.gap} />;
}

const separators = { grouped: undefined, divided: Divider, spaced: Gap };

/** A virtualized list with paging, pull to refresh and every query state. Use it in a `Screen` with `scrolls={false}`. */
export function PagedList<Item>(props: PagedListProps<Item>) {
  const { query, getKey, renderItem, empty, appearance = 'grouped', header, headerItemCount = 0 } = props;
  const { colors } = useTheme();
  const refreshControl = usePullToRefresh(query.refetch);
  const bottomEdgeProps = useBottomEdgeScroll();
  const listRef = useRef<FlashListRef<Item>>(null);
  useFocusedInputScroll(() => listRef.current?.getNativeScrollRef());

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  const footer = query.isFetchNextPageError ? (
    <Button label="Couldn't load more. Retry" variant="plain" onPress={loadNextPage} />
  ) : (
    <View style={styles.footer}>
      {query.isFetchingNextPage && <ActivityIndicator color={colors.muted} />}
    </View>
  );

  return (
    <QueryView query={query} skeleton={props.skeleton}>
      {({ pages }) => {
        const allItems = pages.flatMap(page => page.items);
        const items = allItems.slice(headerItemCount);
        return allItems.length === 0 ? (
          <ScrollView
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.emptyContent}
          >
            {header}
            {empty}
          </ScrollView>
        ) : (
          <FlashList
            ref={listRef}
            {...bottomEdgeProps}
            data={items}
            keyExtractor={getKey}
            renderItem={({ item, index }) =>
              appearance === 'grouped' ? (
                <RowGroupItem index={index} count={items.length}>
                  {renderItem(item)}
                </RowGroupItem>
              ) : (
                renderItem(item)
              )
            }
            ItemSeparatorComponent={separators[appearance]}
            ListHeaderComponent={header}
            ListHeaderComponentStyle={styles.header}
            ListFooterComponent={footer}
            onEndReached={loadNextPage}
            refreshControl={refreshControl}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            showsVerticalScrollIndicator={false}
          />
        );
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  gap: { height: spacing.md },
  header: { marginBottom: spacing.md },
  footer: { paddingVertical: spacing.sm },
  emptyContent: { flexGrow: 1 },
});
