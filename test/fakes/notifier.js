import { act } from '@testing-library/react-native';

/** Records what the app asks of the phone's notifications. */
export function fakeNotifier() {
  const listeners = new Set();
  const notifier = {
    permission: 'granted',
    /** Those that have appeared, oldest first. */
    shown: [],
    /** Those whose time has not come, by id. */
    pending: new Map(),

    requestPermission: async () => notifier.permission,

    isAllowed: async () => notifier.permission === 'granted',
    async schedule(id, at, title, body) {
      notifier.pending.delete(id);
      if (at <= new Date()) {
        notifier.shown.push({ id, at, title, body });
      } else {
        notifier.pending.set(id, { id, at, title, body });
      }
    },

    async cancel(id) {
      notifier.pending.delete(id);
    },

    async cancelAll() {
      notifier.pending.clear();
      notifier.shown = [];
    },

    onTap(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    tap: id => act(async () => listeners.forEach(listener => listener(id))),
  };
  return notifier;
}
