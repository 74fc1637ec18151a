import { gaps } from '@theme';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** A short conversation, oldest first, that keeps its newest message in sight. */
export function MessageList({ children }: { children: ReactNode }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const showNewest = (): void =>
    scroller.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scroller}
      onLayout={showNewest}
      onContentSizeChange={showNewest}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: gaps.small, padding: gaps.gutter },
});
