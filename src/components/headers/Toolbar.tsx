import { colors, gaps } from '@theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** The white band under the title bar that holds a list's search and chips. */
export function Toolbar({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.band}>{children}</View>;
}

const styles = StyleSheet.create({
  band: {
    gap: gaps.small,
    paddingHorizontal: gaps.gutter,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.surface,
  },
});
