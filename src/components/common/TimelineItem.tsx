import { colors, corners, gaps, tones, type ToneName } from '@theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from './layout';

interface TimelineItemProps {
  icon: LucideIcon;
  tone?: ToneName;
  isLast: boolean;
  children: ReactNode;
}

/** A disc on a rail. Set steps `gaps.cards` apart, which the rail bridges. */
export function TimelineItem({
  icon: Glyph,
  tone = 'neutral',
  isLast,
  children,
}: TimelineItemProps): ReactNode {
  const { fill, ink } = tones[tone];
  return (
    <View style={styles.step}>
      <View style={styles.track}>
        <View
          style={[
            styles.disc,
            { backgroundColor: colors[fill], borderColor: colors[ink] },
          ]}
        >
          <Glyph size={16} color={colors[ink]} />
        </View>
        {!isLast && <View style={styles.rail} />}
      </View>
      <Column fill>{children}</Column>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: gaps.cards },
  track: { alignItems: 'center' },
  disc: { padding: 7, borderWidth: 1.5, borderRadius: corners.round },
  rail: {
    flex: 1,
    width: 2,
    marginBottom: -gaps.cards,
    backgroundColor: colors.onBrandMuted,
  },
});
