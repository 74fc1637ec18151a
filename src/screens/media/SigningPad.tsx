import { colors, corners, gaps } from '@theme';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';

interface SigningPadProps {
  /** The ink alone, without the pad's frame and line. */
  ref: Ref<Svg>;
  onStroke(): void;
}

function pointOf({ nativeEvent }: GestureResponderEvent): string {
  return `${nativeEvent.locationX.toFixed(1)} ${nativeEvent.locationY.toFixed(1)}`;
}

export function SigningPad({ ref, onStroke }: SigningPadProps): ReactNode {
  const { t } = useTranslation();
  const [ink, setInk] = useState('');

  function startStroke(event: GestureResponderEvent): void {
    const point = pointOf(event);
    // The short line makes a single tap leave a dot.
    setInk(drawn => `${drawn}M${point}l0.1 0`);
    onStroke();
  }

  function extendStroke(event: GestureResponderEvent): void {
    const point = pointOf(event);
    setInk(drawn => `${drawn}L${point}`);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('media.pad')}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startStroke}
      onResponderMove={extendStroke}
      style={styles.pad}
    >
      <View style={styles.line} />
      <Svg ref={ref} width="100%" height="100%">
        <Path
          d={ink}
          fill="none"
          stroke={colors.brand}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    aspectRatio: 1.8,
    borderRadius: corners.card,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    // A touch that landed on a child would be measured from that child.
    pointerEvents: 'box-only',
  },
  line: {
    position: 'absolute',
    left: gaps.gutter,
    right: gaps.gutter,
    bottom: '20%',
    height: 1,
    backgroundColor: colors.onBrandMuted,
  },
});
