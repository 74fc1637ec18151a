import { DeviceEventEmitter } from 'react-native';
import { installNativeModule } from './install';

let onFinished;

installNativeModule('RNBackgroundFetch', {
  configure: async () => {},
  finish: taskId => onFinished(taskId),
});

/** Wakes the app, and resolves with the task that the app says it has finished. */
export function wake(event) {
  return new Promise(resolve => {
    onFinished = resolve;
    DeviceEventEmitter.emit('fetch', { taskId: 'task', ...event });
  });
}
