import { useBarInsets } from '@hooks/common/useBarInsets';
import { ToastContext, type ShowToast } from '@hooks/common/useToast';
import {
  colors,
  corners,
  depths,
  gaps,
  sizes,
  tones,
  type ToneName,
} from '@theme';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { TONE_ICONS } from '../common/Banner';
import { Column, Row } from '../common/layout';

const SHOWN_MS = {
  success: 2_500,
  neutral: 4_000,
  attention: 5_000,
  danger: 6_000,
};
const FOOTER_ROOM = 88;

interface ToastMessage {
  message: string;
  tone: ToneName;
}

function ToastCard({ message, tone }: ToastMessage): ReactNode {
  const insets = useBarInsets();
  const Glyph = TONE_ICONS[tone];
  const bottom =
    (Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0) +
    insets.bottom +
    FOOTER_ROOM;
  return (
    <Row style={[styles.card, { bottom }]}>
      <Glyph size={sizes.icon} color={colors[tones[tone].fill]} />
      <Column fill>
        <AppText variant="strong" color="onBrand">
          {message}
        </AppText>
      </Column>
    </Row>
  );
}

/** Shows what anything inside it says through `useToast`. */
export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [toast, setToast] = useState<ToastMessage | null>(null);

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(() => setToast(null), SHOWN_MS[toast.tone]);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <ToastCard {...toast} />}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  card: {
    ...depths.raised,
    position: 'absolute',
    left: gaps.gutter,
    right: gaps.gutter,
    padding: gaps.gutter,
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: colors.onBrandMuted,
    backgroundColor: colors.brand,
    pointerEvents: 'none',
  },
});
