import { useBarInsets } from '@hooks/common/useBarInsets';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { colors, corners, gaps } from '@theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { Tappable } from '../buttons/Tappable';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';

function ActiveDot({ isActive }: { isActive: boolean }): ReactNode {
  const fade = useAnimatedStyle(
    () => ({ opacity: withTiming(isActive ? 1 : 0) }),
    [isActive],
  );
  return <Animated.View style={[styles.dot, fade]} />;
}

export function BottomTabs({
  state,
  descriptors,
  navigation,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useBarInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
      {state.routes.map((route, index) => {
        const {
          title: label,
          tabBarIcon,
          tabBarBadge = 0,
        } = descriptors[route.key]?.options ?? {};
        const count = Number(tabBarBadge);
        const focused = index === state.index;
        const ink = focused ? 'text' : 'placeholder';
        return (
          <Tappable
            key={route.key}
            role="tab"
            aria-label={
              count > 0 ? t('common.waitingCount', { label, count }) : label
            }
            aria-selected={focused}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <ActiveDot isActive={focused} />
            <View>
              {tabBarIcon?.({ focused, color: colors[ink], size: 22 })}
              <CountBadge count={count} style={styles.count} />
            </View>
            <AppText
              variant="caption"
              color={ink}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  // Tabs share the spare room, so that a long label is not cut at 360 dp.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: gaps.tiny,
    paddingBottom: gaps.small,
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: corners.round,
    backgroundColor: colors.action,
  },
  count: { position: 'absolute', top: -8, left: 14 },
  label: { letterSpacing: -0.3 },
});
