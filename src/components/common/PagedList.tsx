import { useAsyncAction } from '@hooks/common/useAsyncAction';
import { useIsOnline } from '@hooks/common/useIsOnline';
import type { PagedRead } from '@hooks/data/useRead';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { gaps } from '@theme';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from './layout';
import { NotLoaded, StaleNotice } from './Loaded';
import { ShiftGuard } from './ShiftGuard';
import { EmptyState, LoadingState, type EmptyStateProps } from './states';

// The last row scrolls clear of the round add button.
const END_ROOM = 88;

interface PagedListProps<Item> {
  read: PagedRead<Item>;
  renderItem(item: Item, index: number): ReactNode;
  empty: EmptyStateProps;
  /** Scrolls with the list, above its rows. */
  header?: ReactNode;
  /** The search or filter being shown. The list returns to its top when it changes. */
  subject?: string;
}

/** A long list with its loading, empty, failed and offline states. */
export function PagedList<Item extends { id: string }>({
  read,
  renderItem,
  empty,
  header,
  subject,
}: PagedListProps<Item>): ReactNode {
  const isOnline = useIsOnline();
  const refresh = useAsyncAction(() => isOnline && read.refetch());
  const list = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [subject]);

  return (
    <ShiftGuard keys={read.data?.map(({ id }) => id) ?? []} subject={subject}>
      <FlashList
        ref={list}
        data={read.data}
        keyExtractor={item => item.id}
        // After the list shrinks, FlashList may still ask for a row past its end.
        renderItem={({ item, index }) =>
          item ? (
            <View style={styles.row}>{renderItem(item, index)}</View>
          ) : null
        }
        ListHeaderComponent={
          <Column
            gap="cards"
            style={Boolean(header || read.error) && styles.row}
          >
            <StaleNotice read={read} />
            {header}
          </Column>
        }
        ListEmptyComponent={
          read.data ? <EmptyState {...empty} /> : <NotLoaded read={read} />
        }
        ListFooterComponent={
          read.hasMore && isOnline && !read.error ? <LoadingState /> : null
        }
        onEndReached={read.loadMore}
        onRefresh={refresh.run}
        refreshing={refresh.isRunning}
        // Otherwise a row added at the top stays scrolled out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </ShiftGuard>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: gaps.gutter,
    paddingTop: gaps.tiny,
    paddingBottom: END_ROOM,
  },
  row: { paddingTop: gaps.cards },
});
