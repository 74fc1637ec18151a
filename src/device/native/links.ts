import { Linking } from 'react-native';
import type { Links } from '../types';

export const links: Links = {
  // `canOpenURL` can say no to an address that would open, so just try.
  open: url =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
  openAppSettings: () => Linking.openSettings(),
};
