import { colors, gaps, sizes, type ToneName } from '@theme';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../buttons/Tappable';
import { AppText } from '../common/AppText';
import { IconSquare } from '../common/IconSquare';
import { Column } from '../common/layout';

interface ItemRowProps {
  title: ReactNode;
  caption?: ReactNode;
  icon?: LucideIcon;
  tone?: ToneName;
  /** Stands where the icon would: an `InitialsAvatar`, a `PlateBadge`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?(): void;
}

export function ItemRow({
  title,
  caption,
  icon,
  tone,
  leading,
  trailing,
  onPress,
}: ItemRowProps): ReactNode {
  const content = (
    <>
      {icon ? <IconSquare icon={icon} tone={tone} /> : leading}
      <Column fill>
        <AppText variant="title">{title}</AppText>
        {caption ? <AppText variant="caption">{caption}</AppText> : null}
      </Column>
      {trailing}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={styles.row}>
      {content}
      <ChevronRight size={sizes.icon} color={colors.outline} />
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gaps.cards },
});
