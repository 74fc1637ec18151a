import { colors, corners, depths, gaps } from '@theme';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Tappable } from '../buttons/Tappable';

interface PanelProps {
  children: ReactNode;
  /** Makes the whole card one button, which then holds no other. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

/** The white card. */
export function Panel({ children, onPress, style }: PanelProps): ReactNode {
  return onPress ? (
    <Tappable onPress={onPress} style={[styles.panel, style]}>
      {children}
    </Tappable>
  ) : (
    <View style={[styles.panel, style]}>{children}</View>
  );
}

/** A card of `ItemRow`s with hairlines between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Panel style={styles.group}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={[styles.groupRow, index > 0 && styles.divided]}>
          {child}
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...depths.faint,
    gap: gaps.cards,
    padding: gaps.gutter,
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  group: { gap: 0, paddingVertical: gaps.tiny },
  groupRow: { paddingVertical: gaps.small },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
});
