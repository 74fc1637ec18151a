import { colors, corners, depths, gaps } from '@theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { BrandBackdrop } from '../common/BrandBackdrop';

const STRIP_OVERLAP = 28;
const LONGEST_LARGE_FIGURE = 5;

export interface StripFigure {
  label: string;
  value: string;
}

interface HeroProps {
  /** Set in `onBrand` and `onBrandMuted`. */
  children: ReactNode;
  /** Up to four, on a raised strip over the lower edge. */
  figures?: StripFigure[];
}

function FigureStrip({ figures }: { figures: StripFigure[] }): ReactNode {
  const areShort = figures.every(
    ({ value }) => value.length <= LONGEST_LARGE_FIGURE,
  );
  return (
    <View style={styles.strip}>
      {figures.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          style={[styles.figure, index > 0 && styles.divided]}
        >
          <AppText variant={areShort ? 'figure' : 'title'} centered>
            {value}
          </AppText>
          <AppText variant="caption" centered>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function Hero({ children, figures }: HeroProps): ReactNode {
  return (
    <View>
      <View style={[styles.hero, figures && styles.aboveStrip]}>
        <BrandBackdrop />
        {children}
      </View>
      {figures && <FigureStrip figures={figures} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: gaps.small,
    padding: gaps.gutter,
    borderRadius: corners.hero,
    overflow: 'hidden',
  },
  aboveStrip: { paddingBottom: gaps.gutter + STRIP_OVERLAP },
  strip: {
    ...depths.raised,
    flexDirection: 'row',
    marginTop: -STRIP_OVERLAP,
    marginHorizontal: gaps.cards,
    paddingVertical: gaps.cards,
    borderRadius: corners.card,
    backgroundColor: colors.surface,
  },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: gaps.tiny,
  },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.hairline },
});
