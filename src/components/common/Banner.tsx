import { colors, corners, gaps, sizes, tones, type ToneName } from '@theme';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Column, Row } from './layout';

export const TONE_ICONS: Record<ToneName, LucideIcon> = {
  neutral: Info,
  attention: TriangleAlert,
  danger: CircleAlert,
  success: CircleCheck,
};

interface BannerProps {
  message: string;
  tone?: ToneName;
  icon?: LucideIcon;
  /** What the user can do about it. */
  children?: ReactNode;
}

export function Banner({
  message,
  tone = 'neutral',
  icon: Glyph = TONE_ICONS[tone],
  children,
}: BannerProps): ReactNode {
  const { fill, ink } = tones[tone];
  return (
    <Column
      gap="small"
      style={[styles.banner, { backgroundColor: colors[fill] }]}
    >
      <Row>
        <Glyph size={sizes.icon} color={colors[ink]} />
        <Column fill>
          <AppText role="alert" aria-live="polite" color={ink}>
            {message}
          </AppText>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { padding: gaps.cards, borderRadius: corners.input },
});
