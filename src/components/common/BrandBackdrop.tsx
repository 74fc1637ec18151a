import { colors } from '@theme';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Defs,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

/** Fills its parent with the navy gradient and its gold glow. */
export function BrandBackdrop(): ReactNode {
  const id = useId();
  return (
    <View style={styles.backdrop}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={`${id}navy`} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.brand} />
            <Stop offset="1" stopColor={colors.brandLight} />
          </LinearGradient>
          <RadialGradient id={`${id}glow`} cx="95%" cy="5%" r="55%">
            <Stop offset="0" stopColor={colors.action} stopOpacity={0.28} />
            <Stop offset="1" stopColor={colors.action} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${id}navy)`} />
        <Rect width="100" height="100" fill={`url(#${id}glow)`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    backgroundColor: colors.brand,
  },
});
