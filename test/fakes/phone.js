import { dataFiles } from '../../dev/standIns/files';
import { pretendPdf } from '../../dev/standIns/pdf';
import { fakeNetwork } from './network';
import { fakeNotifier } from './notifier';
import { ONE_PIXEL_PNG } from './pictures';
import { FakeDayPicker, FakePinMap, fakeViewfinder } from './views';

function deviceOf(phone) {
  return {
    http: phone.network.http,
    connectivity: phone.network,
    notifier: phone.notifier,
    storage: {
      getItem: async key => phone.stored.get(key) ?? null,
      setItem: async (key, value) => phone.stored.set(key, value),
      removeItem: async key => phone.stored.delete(key),
      getAllKeys: async () => [...phone.stored.keys()],
    },
    secureStorage: {
      read: async () => phone.keychain,
      write: async secret => (phone.keychain = secret),
      clear: async () => (phone.keychain = null),
    },
    locale: { languageCode: () => phone.language },
    locator: {
      requestPermission: async () => phone.locationPermission,
      lastKnown: async () => phone.lastFix,
      current: async () => phone.currentFix,
    },
    PinMap: FakePinMap,
    DayPicker: FakeDayPicker,
    plateCamera: {
      requestPermission: async () => phone.cameraPermission,
      Viewfinder: fakeViewfinder(async () => phone.cameraText),
    },
    nfc: {
      status: async () => phone.nfcStatus,
      readTagId: async () => phone.tagId,
      cancel: async () => {},
      openSettings: async () => phone.opened.push('NFC settings'),
    },
    backgroundCheck: { register: () => () => {} },
    links: {
      open: async url => phone.opened.push(url) > 0,
      openAppSettings: async () => phone.opened.push('app settings'),
    },
    sharing: {
      shareText: async text => phone.shared.push(text),
      shareFile: async file => phone.shared.push(file),
    },
    clipboard: { copy: text => (phone.copied = text) },
    pickers: {
      pickImage: async () => phone.fileToPick,
      pickSpreadsheet: async () => phone.fileToPick,
    },
    files: { ...dataFiles },
    printer: {
      htmlToPdf: async (html, name) => pretendPdf(html, name),
      svgToPng: async () => ONE_PIXEL_PNG,
    },
  };
}

/** A phone whose state a test sets and reads. The app is handed its `device`. */
export function fakePhone(state) {
  const fix = { lat: 6.2442, lon: -75.5812, at: new Date().toISOString() };
  const phone = {
    language: 'en',
    network: fakeNetwork(),
    notifier: fakeNotifier(),
    stored: new Map(),
    keychain: null,
    locationPermission: 'granted',
    lastFix: fix,
    currentFix: fix,
    cameraPermission: 'granted',
    cameraText: '',
    nfcStatus: 'ready',
    tagId: null,
    fileToPick: null,
    opened: [],
    shared: [],
    copied: null,
    ...state,
  };
  return Object.assign(phone, { device: deviceOf(phone) });
}
