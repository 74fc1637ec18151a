import Clipboard from '@react-native-clipboard/clipboard';
import axios from 'axios';
import type { Device } from '../types';
import { backgroundCheck } from './backgroundCheck';
import { connectivity } from './connectivity';
import { DayPicker } from './DayPicker';
import { files } from './files';
import { links } from './links';
import { locale } from './locale';
import { locator } from './locator';
import { nfc } from './nfc';
import { notifier } from './notifier';
import { pickers } from './pickers';
import { PinMap } from './PinMap';
import { plateCamera } from './plateCamera';
import { printer } from './printer';
import { sharing } from './sharing';
import { secureStorage, storage } from './storage';

export const nativeDevice: Device = {
  http: axios.getAdapter('xhr'),
  storage,
  secureStorage,
  connectivity,
  locale,
  locator,
  PinMap,
  DayPicker,
  plateCamera,
  nfc,
  notifier,
  backgroundCheck,
  links,
  sharing,
  clipboard: { copy: text => Clipboard.setString(text) },
  pickers,
  files,
  printer,
};
