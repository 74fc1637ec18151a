import { AppText, Tappable, type IconAction } from '@components';
import { colors, gaps, sizes } from '@theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** A quiet button that takes little of a form's height. */
export function InlineAction({
  icon: Glyph,
  label,
  onPress,
}: IconAction): ReactNode {
  return (
    <Tappable onPress={onPress} style={styles.action}>
      <Glyph size={sizes.icon} color={colors.actionText} />
      <AppText variant="strong" color="actionText">
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.small,
    marginVertical: -gaps.small,
  },
});
