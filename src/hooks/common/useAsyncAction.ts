import { toApiError } from '@services/ApiError';
import { useRef, useState } from 'react';
import { useErrorMessage } from './useErrorMessage';
import { useToast } from './useToast';

/** Runs what a press starts, one run at a time, and announces a failure. */
export function useAsyncAction(task: () => unknown): {
  run(): Promise<void>;
  isRunning: boolean;
} {
  const showToast = useToast();
  const messageFor = useErrorMessage();
  const [isRunning, setRunning] = useState(false);
  // State lags a render behind, and a double tap is quicker than that.
  const hasStarted = useRef(false);

  async function run(): Promise<void> {
    const outcome = hasStarted.current ? undefined : task();
    if (!(outcome instanceof Promise)) {
      return;
    }
    hasStarted.current = true;
    setRunning(true);
    await outcome.catch(error =>
      showToast(messageFor(toApiError(error)), 'danger'),
    );
    hasStarted.current = false;
    setRunning(false);
  }

  return { run, isRunning };
}
