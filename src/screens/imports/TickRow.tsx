import { Column, Tappable } from '@components';
import { colors, gaps } from '@theme';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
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
      {isTicked ? (
        <SquareCheck
          size={BOX_SIZE}
          color={colors.onBrand}
          fill={colors.brand}
        />
      ) : (
        <Square size={BOX_SIZE} color={colors.outline} strokeWidth={1.5} />
      )}
      <Column gap="small" style={styles.label}>
        {children}
      </Column>
    </Tappable>
  );
}

const BOX_SIZE = 32;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gaps.cards },
  label: { flexGrow: 1, flexShrink: 1 },
});
