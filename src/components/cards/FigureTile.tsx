import { gaps, type ToneName } from '@theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { IconSquare } from '../common/IconSquare';
import { Panel } from './Panel';

const LONGEST_HALF_WIDTH_FIGURE = 9;

interface FigureTileProps {
  icon: LucideIcon;
  tone?: ToneName;
  label: string;
  figure: string;
  note?: string;
  onPress(): void;
}

export function FigureTile({
  icon,
  tone,
  label,
  figure,
  note,
  onPress,
}: FigureTileProps): ReactNode {
  const isWide = figure.length > LONGEST_HALF_WIDTH_FIGURE;
  return (
    <Panel onPress={onPress} style={[styles.tile, isWide && styles.wide]}>
      <IconSquare icon={icon} tone={tone} />
      <View>
        <AppText variant="label">{label}</AppText>
        <AppText variant="figure">{figure}</AppText>
        {note ? <AppText variant="caption">{note}</AppText> : null}
      </View>
    </Panel>
  );
}

/** Two tiles a row. A long sum takes a row of its own. */
export function TileGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: gaps.cards },
  tile: { flexGrow: 1, flexBasis: '40%' },
  wide: { flexBasis: '100%' },
});
