import { useEffect, useState } from 'react';
import { Keyboard, Platform, type KeyboardEvent } from 'react-native';

const EVENTS =
  Platform.OS === 'ios'
    ? ({ show: 'keyboardWillShow', hide: 'keyboardWillHide' } as const)
    : ({ show: 'keyboardDidShow', hide: 'keyboardDidHide' } as const);

/** How far down the screen the keyboard starts, while it is open. */
export function useKeyboardTop(): number | undefined {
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
