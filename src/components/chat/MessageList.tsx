import { gaps } from '@theme';
import { useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';

interface MessageListProps {
  children: ReactNode;
  /** A last message that may be taller than the screen, and is read from its first line. */
  newest?: ReactNode;
}

/** A short conversation, oldest first, that keeps its newest message in sight. */
export function MessageList({ children, newest }: MessageListProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const newestTop = useRef(0);

  function showNewest(): void {
    if (newest) {
      // The scroll view stops at its end, so a short message sits at the bottom.
      scroller.current?.scrollTo({
        y: newestTop.current - gaps.small,
        animated: false,
      });
    } else {
      scroller.current?.scrollToEnd({ animated: false });
    }
  }

  function placeNewest({ nativeEvent }: LayoutChangeEvent): void {
    newestTop.current = nativeEvent.layout.y;
    showNewest();
  }
  return (
    <ScrollView
      ref={scroller}
      onLayout={showNewest}
      onContentSizeChange={showNewest}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
      {newest && <View onLayout={placeNewest}>{newest}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: gaps.small, padding: gaps.gutter },
});
