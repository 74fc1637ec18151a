import { Platform } from 'react-native';
import Geolocation, { type GeoOptions } from 'react-native-geolocation-service';
import type { LocationFix, Locator } from '../types';
import { askAndroidForAny } from './androidPermissions';

function locate(options: GeoOptions): Promise<LocationFix | null> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords, timestamp }) =>
        resolve({
          lat: coords.latitude,
          lon: coords.longitude,
          at: new Date(timestamp).toISOString(),
        }),
      () => resolve(null),
      options,
    ),
  );
}

export const locator: Locator = {
  async requestPermission() {
    if (Platform.OS === 'android') {
      return askAndroidForAny(
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.ACCESS_COARSE_LOCATION',
      );
    }
    // iOS asks once, so every refusal lasts.
    const answer = await Geolocation.requestAuthorization('whenInUse');
    return answer === 'granted' ? 'granted' : 'blocked';
  },

  // With no `maximumAge` a fix of any age will do. A time-out of 0 never ends.
  lastKnown: () => locate({ timeout: 300, showLocationDialog: false }),

  current: () =>
    locate({
      accuracy: { android: 'high', ios: 'nearestTenMeters' },
      maximumAge: 10_000,
      timeout: 15_000,
      // GPS alone will do for someone who declines Google's location service.
      forceRequestLocation: true,
    }),
};
