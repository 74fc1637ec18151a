import type { Device } from '@device/types';
import { ServerClient } from '@services/client';
import { JsonStore } from '@storage/JsonStore';
import type { AppStore } from '@store/index';
import type { i18n } from 'i18next';

/** What raising a notification takes, with the app open or closed. */
export interface NotificationParts {
  device: Pick<Device, 'notifier'>;
  client: ServerClient;
  store: AppStore;
  translator: i18n;
  userData: JsonStore;
}
