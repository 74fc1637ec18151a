import { sizes } from '@theme';
import { useContext, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { HasShiftedContext } from '../common/ShiftGuard';

interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a full-size target that dims while pressed. */
export function Tappable({
  style,
  disabled,
  ...rest
}: TappableProps): ReactNode {
  const hasShifted = useContext(HasShiftedContext);
  return (
    <Pressable
      role="button"
      disabled={disabled || hasShifted}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
