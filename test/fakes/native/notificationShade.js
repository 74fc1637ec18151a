import { DeviceEventEmitter } from 'react-native';
import { installNativeModule } from './install';

const EVENTS = { dismiss: 0, press: 1 };

export const shade = {
  showing: new Map(),
  scheduled: new Map(),
  channels: new Map(),
  launchedBy: null,
  isAppBlocked: false,
  isChannelBlocked: false,

  report: (event, id) =>
    DeviceEventEmitter.emit('app.notifee.notification-event', {
      type: EVENTS[event],
      detail: { notification: { id } },
    }),
};

installNativeModule('RNLocalize', {
  getLocales: () => [{ languageCode: 'es' }],
});

installNativeModule('NotifeeApiModule', {
  ANDROID_API_LEVEL: 35,
  createChannel: async channel => shade.channels.set(channel.id, channel),
  displayNotification: async notification =>
    shade.showing.set(notification.id, notification),
  createTriggerNotification: async ({ id }, trigger) =>
    shade.scheduled.set(id, trigger),
  cancelAllNotificationsWithIds: async ([id]) => shade.scheduled.delete(id),
  getNotificationSettings: async () => ({
    authorizationStatus: shade.isAppBlocked ? 0 : 1,
  }),
  isChannelBlocked: async () => shade.isChannelBlocked,
  getInitialNotification: async () =>
    shade.launchedBy && { notification: { id: shade.launchedBy } },
});
