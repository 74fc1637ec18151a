import { AppText, Column, IconSquare, Panel, Row } from '@components';
import { colors, gaps, sizes, type ToneName } from '@theme';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

const ICON_SQUARE = 36;

interface HomeTileProps {
  icon: LucideIcon;
  tone?: ToneName;
  label: string;
  figure: string;
  /** Sets the figure smaller, so that a long sum fits half a screen. */
  isLong?: boolean;
  onPress(): void;
}

export function HomeTile({
  icon,
  tone,
  label,
  figure,
  isLong,
  onPress,
}: HomeTileProps): ReactNode {
  return (
    <Panel onPress={onPress} style={styles.tile}>
      <Row spread>
        <IconSquare icon={icon} tone={tone} size={ICON_SQUARE} />
        <ChevronRight size={sizes.icon} color={colors.outline} />
      </Row>
      <Column>
        <AppText
          variant={isLong ? 'title' : 'figure'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {figure}
        </AppText>
        <AppText variant="label">{label}</AppText>
      </Column>
    </Panel>
  );
}

export function TilePair({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="cards" style={styles.pair}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: gaps.tiny, padding: gaps.cards },
  pair: { alignItems: 'stretch' },
});
