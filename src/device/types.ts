import type { Coordinates, Day } from '@guaya/domain';
import type { Language } from '@i18n/languages';
import type { AxiosAdapter } from 'axios';
import type { ComponentType, Ref } from 'react';
import type Svg from 'react-native-svg';

export type Unsubscribe = () => void;

/** `blocked` is a lasting refusal, which only the system's Settings can lift. */
export type PermissionAnswer = 'granted' | 'denied' | 'blocked';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Holds one secret, in the keychain. */
export interface SecureStorage {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Connectivity {
  /** Reports the present state, then each change. */
  watch(listener: (online: boolean) => void): Unsubscribe;
}

export interface Locale {
  /** The phone's first language, such as `es` or `en`. */
  languageCode(): string;
}

export interface LocationFix extends Coordinates {
  /** When the position was measured, as an ISO instant. */
  at: string;
}

export interface Locator {
  requestPermission(): Promise<PermissionAnswer>;
  /** The system's last fix, however old, without waiting for GPS. */
  lastKnown(): Promise<LocationFix | null>;
  /** A fresh fix, or null when none arrives in time. */
  current(): Promise<LocationFix | null>;
}

export interface PlacePin extends Coordinates {
  id: string;
  title: string;
}

export interface PinMapProps {
  /** The map frames these whenever they change, until `onPressMap` is called. */
  pins: PlacePin[];
  /** Where the map looks while it has no pins. */
  center: Coordinates;
  selectedId?: string;
  onPressPin?: (id: string) => void;
  onPressMap?: (point: Coordinates) => void;
}

export interface DayPickerProps {
  value: Day;
  min?: Day;
  max?: Day;
  language: Language;
  labels: { confirm: string; cancel: string };
  /** Called once, with null when the user backs out. */
  onClose: (day: Day | null) => void;
}

export interface PlateViewfinderHandle {
  /** Takes a photo and returns the text in it, a line per line read. */
  readText(): Promise<string>;
}

export interface PlateViewfinderProps {
  ref: Ref<PlateViewfinderHandle>;
  active: boolean;
  torch: boolean;
  /** The phone has no back camera, or it failed to start. */
  onUnavailable: () => void;
}

export interface PlateCamera {
  requestPermission(): Promise<PermissionAnswer>;
  /** Fills its parent. */
  Viewfinder: ComponentType<PlateViewfinderProps>;
}

export type NfcStatus = 'ready' | 'off' | 'unsupported';

export interface Nfc {
  status(): Promise<NfcStatus>;
  /** The tag's id in upper-case hex, or null if cancelled. iOS shows `prompt`. */
  readTagId(prompt: string): Promise<string | null>;
  cancel(): Promise<void>;
  openSettings(): Promise<void>;
}

export interface Notifier {
  requestPermission(): Promise<PermissionAnswer>;
  /** Whether the system would show one now. Asks the user nothing. */
  isAllowed(): Promise<boolean>;
  /** Replaces any with the same id. One whose time has come shows at once. */
  schedule(id: string, at: Date, title: string, body: string): Promise<void>;
  /** Withdraws a notification that has not shown yet. */
  cancel(id: string): Promise<void>;
  /** Removes every notification, scheduled or showing. */
  cancelAll(): Promise<void>;
  /** Reports tapped ids. A tap made before anyone listens is held until then. */
  onTap(listener: (id: string) => void): Unsubscribe;
}

export interface BackgroundCheck {
  /**
   * Runs `check` as often as the system allows while the app is not in front.
   * Of those registered, only the newest runs.
   */
  register(check: () => Promise<void>): Unsubscribe;
}

export interface Links {
  /** Opens a `tel:` or `https:` address. False when nothing can open it. */
  open(url: string): Promise<boolean>;
  openAppSettings(): Promise<void>;
}

export interface LocalFile {
  uri: string;
  name: string;
  /** The MIME type. */
  type: string;
}

/** Backing out of the share sheet is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
}

export interface TextClipboard {
  copy(text: string): void;
}

export interface ChosenFile extends LocalFile {
  bytes: number;
}

/** Each gives a readable file in the cache, or null when the user backs out. */
export interface Pickers {
  /**
   * A PNG or JPEG, scaled down to suit a logo. The camera works only once
   * `plateCamera.requestPermission` has granted it.
   */
  pickImage(source: 'camera' | 'gallery'): Promise<ChosenFile | null>;
  /** An Excel or CSV file. */
  pickSpreadsheet(): Promise<ChosenFile | null>;
}

export interface Files {
  /** Writes into the cache, which the system may empty. */
  write(name: string, type: string, base64: string): Promise<LocalFile>;
  readBase64(file: LocalFile): Promise<string>;
  /** Makes a copy that lasts until it is removed. */
  keep(file: LocalFile): Promise<LocalFile>;
  remove(file: LocalFile): Promise<void>;
  /** Removes what was written, picked or printed. Kept copies stay. */
  clearCache(): Promise<void>;
  appendToForm(form: FormData, field: string, file: LocalFile): Promise<void>;
}

export interface Printer {
  /** Prints a page to `<name>.pdf` in the cache, on Letter paper. */
  htmlToPdf(html: string, name: string): Promise<LocalFile>;
  /** A mounted drawing as a PNG, in base64. */
  svgToPng(drawing: Svg): Promise<string>;
}

/** Everything the app needs from the phone. The entry point hands it in. */
export interface Device {
  http: AxiosAdapter;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  connectivity: Connectivity;
  locale: Locale;
  locator: Locator;
  /** Fills its parent. Null in a build that has no map key. */
  PinMap: ComponentType<PinMapProps> | null;
  /** Open for as long as it is mounted. */
  DayPicker: ComponentType<DayPickerProps>;
  plateCamera: PlateCamera;
  nfc: Nfc;
  notifier: Notifier;
  backgroundCheck: BackgroundCheck;
  links: Links;
  sharing: Sharing;
  clipboard: TextClipboard;
  pickers: Pickers;
  files: Files;
  printer: Printer;
}
