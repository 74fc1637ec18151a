import type { ChosenFile, Device, LocalFile, LocationFix } from '@device/types';
import axios from 'axios';
import { fromByteArray } from 'base64-js';
import { dataFile, dataFiles } from '../standIns/files';
import { pretendPdf } from '../standIns/pdf';
import { BrowserDayPicker, SketchMap, TypedViewfinder } from './browserViews';

const CHAPINERO = { lat: 4.6486, lon: -74.0628 };

const granted = async () => 'granted' as const;
const nothing = async (): Promise<void> => {};
const here = async (): Promise<LocationFix> => ({
  ...CHAPINERO,
  at: new Date().toISOString(),
});

async function chooseFile(accept: string): Promise<ChosenFile | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
  });
  await new Promise(resolve => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  if (!file) {
    return null;
  }
  const base64 = fromByteArray(new Uint8Array(await file.arrayBuffer()));
  return { ...dataFile(file.name, file.type, base64), bytes: file.size };
}

/** A pretend PDF is saved as the HTML that it is. */
async function download({ uri, name }: LocalFile): Promise<void> {
  Object.assign(document.createElement('a'), {
    href: uri,
    download: name.replace(/\.pdf$/, '.html'),
  }).click();
}

/** Stands in for the phone. Add `?noLocation` to the address to refuse location. */
export const browserDevice: Device = {
  http: axios.getAdapter('xhr'),
  storage: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
    getAllKeys: async () => Object.keys(localStorage),
  },
  secureStorage: {
    read: async () => localStorage.getItem('keychain'),
    write: async secret => localStorage.setItem('keychain', secret),
    clear: async () => localStorage.removeItem('keychain'),
  },
  connectivity: {
    watch(listener) {
      const report = (): void => listener(navigator.onLine);
      window.ononline = window.onoffline = report;
      report();
      return () => {
        window.ononline = window.onoffline = null;
      };
    },
  },
  locale: { languageCode: () => navigator.language.slice(0, 2) },
  locator: {
    requestPermission: async () =>
      location.search.includes('noLocation') ? 'blocked' : 'granted',
    lastKnown: here,
    current: here,
  },
  PinMap: SketchMap,
  DayPicker: BrowserDayPicker,
  plateCamera: { requestPermission: granted, Viewfinder: TypedViewfinder },
  nfc: {
    status: async () => 'ready',
    readTagId: async () => prompt('Tag id', '04A2249B5C6180'),
    cancel: nothing,
    openSettings: nothing,
  },
  notifier: {
    requestPermission: granted,
    isAllowed: async () => true,
    schedule: async (...notification) =>
      console.info('Notification', ...notification),
    cancel: nothing,
    cancelAll: nothing,
    onTap: () => () => {},
  },
  backgroundCheck: { register: () => () => {} },
  links: {
    open: async url => window.open(url) !== null,
    openAppSettings: nothing,
  },
  sharing: { shareText: async text => alert(text), shareFile: download },
  clipboard: { copy: text => navigator.clipboard.writeText(text) },
  pickers: {
    pickImage: () => chooseFile('image/png,image/jpeg'),
    pickSpreadsheet: () => chooseFile('.csv,.xls,.xlsx'),
  },
  files: dataFiles,
  printer: {
    htmlToPdf: async (html, name) => pretendPdf(html, name),
    svgToPng: drawing => new Promise(resolve => drawing.toDataURL(resolve)),
  },
};
