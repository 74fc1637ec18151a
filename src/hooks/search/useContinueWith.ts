import type { NextScreen, PickedCustomer, Routes } from '@navigation/types';
import {
  CommonActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';

const PICKING_SCREENS: string[] = [
  'FindCustomer',
  'ScanPlate',
  'ScanTag',
  'RegisterCustomer',
] satisfies (keyof Routes)[];

/**
 * Opens `next` for a customer. It takes the place of this screen and of the
 * picking screens that led here, so that going back skips them.
 */
export function useContinueWith(
  next: NextScreen = { screen: 'CustomerProfile' },
): (picked: PickedCustomer) => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  return picked => {
    const stack = navigation.getState();
    const place = stack?.routes.findIndex(route => route.key === key) ?? -1;
    // The user may have gone back while the server was being asked.
    if (!stack || place < 0) {
      return;
    }
    const kept = stack.routes.slice(0, place);
    while (PICKING_SCREENS.includes(kept.at(-1)?.name ?? '')) {
      kept.pop();
    }
    const opened = { name: next.screen, params: { ...next.params, ...picked } };
    navigation.dispatch(
      CommonActions.reset({
        ...stack,
        index: kept.length,
        routes: [...kept, opened],
      }),
    );
  };
}
