import { AppText, Column, IconSquare, Panel, Row } from '@components';
import { colors, gaps, sizes, type ToneName } from '@theme';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface HomeTileProps {
  icon: LucideIcon;
  tone?: ToneName;
  label: string;
  figure: string;
  /** Takes a row of its own, which a sum of money needs. */
  wide?: boolean;
  onPress(): void;
}

export function HomeTile({
  icon,
  tone,
  label,
  figure,
  wide,
  onPress,
}: HomeTileProps): ReactNode {
  return wide ? (
    <Panel onPress={onPress} style={styles.wide}>
      <IconSquare icon={icon} tone={tone} />
      <Column fill>
        <AppText variant="label">{label}</AppText>
        <AppText variant="figure">{figure}</AppText>
      </Column>
      <ChevronRight size={sizes.icon} color={colors.outline} />
    </Panel>
  ) : (
    <Panel onPress={onPress} style={styles.half}>
      <Row gap="cards">
        <IconSquare icon={icon} tone={tone} />
        <AppText variant="figure">{figure}</AppText>
      </Row>
      <AppText variant="label">{label}</AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1, gap: gaps.small, padding: gaps.cards },
  wide: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: gaps.cards,
  },
});
