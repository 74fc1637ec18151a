import { useAsyncAction } from '@hooks/common/useAsyncAction';
import { useIsOnline } from '@hooks/common/useIsOnline';
import { gaps } from '@theme';
import type { ReactNode, Ref } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

interface ScrollBodyProps {
  children: ReactNode;
  ref?: Ref<ScrollView>;
  /** Pull to refresh. */
  onRefresh?(): Promise<unknown>;
}

/** A page's scrolling body: the gutter all round, and a gap between cards. */
export function ScrollBody({
  children,
  ref,
  onRefresh,
}: ScrollBodyProps): ReactNode {
  const isOnline = useIsOnline();
  const refresh = useAsyncAction(() => isOnline && onRefresh?.());
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={refresh.isRunning}
            onRefresh={refresh.run}
          />
        )
      }
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: gaps.cards, padding: gaps.gutter },
});
