import { useEffect, useState, type ReactNode } from 'react';
import {
  Keyboard,
  Platform,
  View,
  type KeyboardEvent,
  type ViewProps,
} from 'react-native';

const EVENTS =
  Platform.OS === 'ios'
    ? ({ show: 'keyboardWillShow', hide: 'keyboardWillHide' } as const)
    : ({ show: 'keyboardDidShow', hide: 'keyboardDidHide' } as const);

/** How far down the screen the keyboard starts, while it is open. */
function useKeyboardTop(): number | undefined {
  const [top, setTop] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined,
  );

  useEffect(() => {
    function moveTo(screenY: number | undefined, event: KeyboardEvent): void {
      Keyboard.scheduleLayoutAnimation(event);
      setTop(screenY);
    }
    const subscriptions = [
      Keyboard.addListener(EVENTS.show, event =>
        moveTo(event.endCoordinates.screenY, event),
      ),
      Keyboard.addListener(EVENTS.hide, event => moveTo(undefined, event)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return top;
}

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
