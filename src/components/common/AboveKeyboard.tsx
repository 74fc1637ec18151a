import { useKeyboardTop } from '@hooks/common/useKeyboardTop';
import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * Pads a view that starts at the top of the screen clear of the keyboard, since
 * Android 15 does not resize the window. `KeyboardAvoidingView` would miss a
 * keyboard that the screen before left open.
 */
export function AboveKeyboard({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const keyboardTop = useKeyboardTop();
  const [height, setHeight] = useState(0);
  // With "Prefer Cross-Fade Transitions", iOS reports a top of 0.
  const paddingBottom = keyboardTop ? Math.max(height - keyboardTop, 0) : 0;
  return (
    <View
      style={[style, { paddingBottom }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}
