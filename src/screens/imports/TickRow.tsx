import { Column, Tappable, TickBox } from '@components';
import { gaps } from '@theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface TickRowProps {
  isTicked: boolean;
  onPress(): void;
  children: ReactNode;
}

/** A checkbox whose label is a whole row of a list. */
export function TickRow({
  isTicked,
  onPress,
  children,
}: TickRowProps): ReactNode {
  return (
    <Tappable
      role="checkbox"
      aria-checked={isTicked}
      onPress={onPress}
      style={styles.row}
    >
      <TickBox isTicked={isTicked} />
      <Column gap="small" style={styles.label}>
        {children}
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gaps.cards },
  label: { flexGrow: 1, flexShrink: 1 },
});
