import { gaps } from '@theme';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof gaps;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  /** Pushes the first and last child to the ends. */
  spread?: boolean;
}

export function Column({ gap, fill, style, ...rest }: ColumnProps): ReactNode {
  return (
    <View
      style={[gap && { gap: gaps[gap] }, fill && styles.fill, style]}
      {...rest}
    />
  );
}

export function Row({
  gap = 'small',
  wrap,
  spread,
  style,
  ...rest
}: RowProps): ReactNode {
  return (
    <Column
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
