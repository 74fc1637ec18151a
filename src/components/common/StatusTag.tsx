import { colors, corners, gaps, tones, type ToneName } from '@theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

export function StatusTag({
  label,
  tone = 'neutral',
}: {
  label: string;
  tone?: ToneName;
}): ReactNode {
  const { fill, ink } = tones[tone];
  return (
    <View style={styles.holder}>
      <View style={[styles.tag, { backgroundColor: colors[fill] }]}>
        <AppText variant="label" color={ink}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { flexDirection: 'row' },
  tag: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: gaps.tiny,
    borderRadius: corners.round,
  },
});
