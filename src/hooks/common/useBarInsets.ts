import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The room that the system's bars take. Android's first top inset can be 0. */
export function useBarInsets(): { top: number; bottom: number } {
  const { top, bottom } = useSafeAreaInsets();
  return { top: Math.max(top, StatusBar.currentHeight ?? 0), bottom };
}
