import { useAsyncAction } from '@hooks/common/useAsyncAction';
import { colors, corners, gaps } from '@theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../buttons/Tappable';
import { AppText } from '../common/AppText';
import { Column } from '../common/layout';

interface SwitchRowProps {
  label: string;
  caption?: string;
  value: boolean;
  /** If it returns a promise, a failure is announced. */
  onChange(value: boolean): unknown;
  disabled?: boolean;
}

/** A switch whose whole row is the target. */
export function SwitchRow({
  label,
  caption,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactNode {
  const { run, isRunning } = useAsyncAction(() => onChange(!value));
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={caption}
      disabled={disabled || isRunning}
      onPress={run}
      style={styles.row}
    >
      <Column fill>
        <AppText variant="title">{label}</AppText>
        {caption ? <AppText variant="caption">{caption}</AppText> : null}
      </Column>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.knob} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gaps.cards },
  track: {
    width: 52,
    padding: 3,
    borderRadius: corners.round,
    backgroundColor: colors.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.brand },
  knob: {
    width: 24,
    height: 24,
    borderRadius: corners.round,
    backgroundColor: colors.surface,
  },
});
