import { colors, corners, sizes, tones, type ToneName } from '@theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface IconSquareProps {
  icon: LucideIcon;
  tone?: ToneName;
  size?: number;
}

export function IconSquare({
  icon: Glyph,
  tone = 'neutral',
  size = sizes.disc,
}: IconSquareProps): ReactNode {
  const { fill, ink } = tones[tone];
  return (
    <View
      style={[
        styles.square,
        { width: size, height: size, backgroundColor: colors[fill] },
      ]}
    >
      <Glyph size={size / 2} color={colors[ink]} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.button,
  },
});
