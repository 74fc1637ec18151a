import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connectivity } from '../types';

// Left alone, NetInfo calls a server of Google's every minute on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  watch(listener) {
    let wasOnline: boolean | undefined;
    const stopListening = NetInfo.addEventListener(({ isConnected }) => {
      // An unknown state counts as online, so that requests are still tried.
      const isOnline = isConnected !== false;
      if (isOnline !== wasOnline) {
        wasOnline = isOnline;
        listener(isOnline);
      }
    });
    // iOS reports no change that happened while the app was in the background.
    const foreground = AppState.addEventListener('change', state => {
      if (state === 'active') {
        NetInfo.refresh();
      }
    });
    return () => {
      stopListening();
      foreground.remove();
    };
  },
};
