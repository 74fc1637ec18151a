import { useBarInsets } from '@hooks/common/useBarInsets';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { colors, depths, gaps } from '@theme';
import Plus from 'lucide-react-native/icons/plus';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../buttons/IconButton';
import { AboveKeyboard } from '../common/AboveKeyboard';
import { Column } from '../common/layout';
import { SyncBar } from '../headers/SyncBar';
import { TitleBar, type TitleBarProps } from '../headers/TitleBar';

export interface TitledPageProps extends TitleBarProps {
  children: ReactNode;
  /** Sticks to the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The round gold add button. */
  add?: { label: string; onPress(): void };
}

/** The frame of every screen. Its body does not scroll: see `ScrollBody`, `PagedList`. */
export function TitledPage({
  children,
  footer,
  add,
  ...titleBar
}: TitledPageProps): ReactNode {
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useBarInsets();
  // Tabs already stand clear of the system's bar.
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <View
      style={[
        styles.page,
        footer ? styles.footed : null,
        { paddingBottom: bottomInset },
      ]}
    >
      <AboveKeyboard style={styles.page}>
        <TitleBar {...titleBar} isTab={isTab} />
        <SyncBar />
        <Column fill>
          {children}
          {add && (
            <IconButton look="main" icon={Plus} style={styles.add} {...add} />
          )}
        </Column>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </AboveKeyboard>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  footed: { backgroundColor: colors.surface },
  add: {
    ...depths.raised,
    position: 'absolute',
    right: gaps.gutter,
    bottom: gaps.gutter,
    width: 58,
    height: 58,
  },
  footer: {
    gap: gaps.small,
    paddingHorizontal: gaps.gutter,
    paddingVertical: gaps.cards,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.surface,
  },
});
