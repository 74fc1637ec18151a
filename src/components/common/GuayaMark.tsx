import { colors } from '@theme';
import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

/** Guaya's logo: a control cable bent into a G, ending in its barrel. */
export function GuayaMark({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width="96" height="96" rx="24" fill={colors.action} />
      <Path
        d="M66 30.5A25 25 0 1 0 73 49H64"
        fill="none"
        stroke={colors.brand}
        strokeWidth="10"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M64 49H47" stroke={colors.brand} strokeWidth="3.5" />
      <Circle cx="46" cy="49" r="6" fill={colors.brand} />
    </Svg>
  );
}
