import { colors, corners, depths, gaps } from '@theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';

interface MessageBubbleProps {
  text: string;
  isMine: boolean;
  caption?: string;
}

export function MessageBubble({
  text,
  isMine,
  caption,
}: MessageBubbleProps): ReactNode {
  return (
    <View
      accessible
      style={[styles.bubble, isMine ? styles.mine : styles.theirs]}
    >
      <AppText selectable color={isMine ? 'onBrand' : 'text'}>
        {text}
      </AppText>
      {caption ? (
        <AppText
          variant="caption"
          color={isMine ? 'onBrandMuted' : 'secondaryText'}
        >
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    ...depths.faint,
    maxWidth: '86%',
    gap: 2,
    padding: gaps.cards,
    borderRadius: corners.card,
  },
  mine: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: gaps.tiny,
    backgroundColor: colors.brand,
  },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: gaps.tiny,
    backgroundColor: colors.surface,
  },
});
