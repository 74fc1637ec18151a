// Hermes has no `crypto.getRandomValues`, from which every new id is made.
import 'react-native-get-random-values';

import { askForBackgroundTime } from '@device/native/backgroundCheck';
import { nativeDevice } from '@device/native/index';
import { listenForNotificationTaps } from '@device/native/notifier';
import { API_URL, DATA_CONTROLLER, SUPPORT_CONTACT } from '@env';
import { checkBuildSettings } from '@runtime/buildSettings';
import { Runtime } from '@runtime/Runtime';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';

const settings = checkBuildSettings(
  {
    apiUrl: API_URL,
    supportContact: SUPPORT_CONTACT,
    dataController: DATA_CONTROLLER,
  },
  process.env.NODE_ENV === 'production' ? 'release' : 'debug',
);

/** `lacksMapKey` comes from MainActivity. Apple's map needs no key. */
function Guaya({ lacksMapKey }) {
  const device = lacksMapKey ? { ...nativeDevice, PinMap: null } : nativeDevice;
  return <App device={device} settings={settings} />;
}

nativeDevice.backgroundCheck.register(() =>
  new Runtime(nativeDevice, settings).checkWhileClosed(),
);
askForBackgroundTime();
listenForNotificationTaps();

AppRegistry.registerComponent(appName, () => Guaya);
