import { AppState } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundCheck } from '../types';

// The shortest that either system accepts.
const INTERVAL_MINUTES = 15;

let checks: (() => Promise<void>)[] = [];

function finish(taskId: string): void {
  BackgroundFetch.finish(taskId);
}

async function run(taskId: string): Promise<void> {
  try {
    // Android also wakes an app that is in front, which follows the news by itself.
    if (AppState.currentState !== 'active') {
      await checks.at(-1)?.();
    }
  } finally {
    // The system wakes an app less often once it has failed to say it is done.
    finish(taskId);
  }
}

/** For the entry point, because Android wakes a closed app without its screens. */
export function askForBackgroundTime(): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finish(taskId) : run(taskId),
  );
  BackgroundFetch.configure(
    {
      minimumFetchInterval: INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    },
    run,
    finish,
  ).catch(() => {
    // Background App Refresh is off, so news waits until the app is opened.
  });
}

export const backgroundCheck: BackgroundCheck = {
  register(check) {
    checks.push(check);
    return () => {
      checks = checks.filter(other => other !== check);
    };
  },
};
