import { colors, corners, sizes } from '@theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

const PARTICLE = /^(de|del|el|la|las|los|y)$/i;

interface InitialsDiscProps {
  name: string;
  /** Gold and larger, to stand on a hero. */
  onBrand?: boolean;
}

export function InitialsAvatar({
  name,
  onBrand,
}: InitialsDiscProps): ReactNode {
  const [first = '', second = ''] = name
    .split(' ')
    .filter(word => !PARTICLE.test(word))
    .map(word => Array.from(word)[0]);
  return (
    <View aria-hidden style={[styles.disc, onBrand && styles.onBrand]}>
      <AppText
        variant={onBrand ? 'figure' : 'title'}
        color={onBrand ? 'text' : 'onBrand'}
        allowFontScaling={false}
      >
        {(first + second).toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: sizes.disc,
    height: sizes.disc,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
    backgroundColor: colors.brand,
  },
  onBrand: { width: 60, height: 60, backgroundColor: colors.action },
});
