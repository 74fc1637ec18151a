import { languageFor } from '@i18n/languages';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { colors } from '@theme';
import { Platform } from 'react-native';
import type { Notifier } from '../types';
import { askAndroidForAny } from './androidPermissions';
import { locale } from './locale';
import { TapRelay } from './TapRelay';

const ANDROID_13 = 33;
const CHANNEL_ID = 'notices';
// Notifee refuses a trigger whose time passes while it is being set.
const AS_GOOD_AS_NOW_MS = 2_000;
// Only the system's Settings show it, so it follows the phone's language.
const CHANNEL_NAMES = {
  es: 'Avisos y recordatorios',
  en: 'Notices and reminders',
};

const taps = new TapRelay();

function reportTap(notification?: Notification): void {
  if (notification?.id) {
    taps.report(notification.id, Date.now());
  }
}

async function onEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) {
    reportTap(detail.notification);
  }
}

/** For the entry point, because a tap can come before any screen exists. */
export function listenForNotificationTaps(): void {
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);
}

/** Notifee drops the event of a tap that comes before React is ready, but keeps it as the launch. */
async function reportLaunch(): Promise<void> {
  const id = (await notifee.getInitialNotification())?.notification.id;
  if (id) {
    taps.reportLaunch(id, Date.now());
  }
}

/** Notifee reads text as HTML on Android, and a stranger may have written it. */
function asHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('\n', '<br>');
}

async function compose(
  id: string,
  title: string,
  body: string,
): Promise<Notification> {
  if (Platform.OS === 'ios') {
    return { id, title, body, ios: { sound: 'default' } };
  }
  const channelId = await notifee.createChannel({
    id: CHANNEL_ID,
    name: CHANNEL_NAMES[languageFor(locale.languageCode())],
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: asHtml(title),
    body: asHtml(body),
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: colors.brand,
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: asHtml(body) },
      // Without it a tap opens nothing.
      pressAction: { id: 'default' },
    },
  };
}

export const notifier: Notifier = {
  async requestPermission() {
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_13) {
      return askAndroidForAny('android.permission.POST_NOTIFICATIONS');
    }
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus === AuthorizationStatus.DENIED
      ? 'blocked'
      : 'granted';
  },

  async isAllowed() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return (
      authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
      !(await notifee.isChannelBlocked(CHANNEL_ID))
    );
  },

  async schedule(id, at, title, body) {
    const notification = await compose(id, title, body);
    if (at.getTime() - Date.now() < AS_GOOD_AS_NOW_MS) {
      await notifee.cancelTriggerNotification(id);
      await notifee.displayNotification(notification);
    } else {
      await notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp: at.getTime(),
        // Doze lets this kind through, and it needs no exact-alarm permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    }
  },

  cancel: id => notifee.cancelTriggerNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  onTap(listener) {
    reportLaunch();
    return taps.listen(listener);
  },
};
