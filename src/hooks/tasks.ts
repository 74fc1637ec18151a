import { asFailure } from '@services/failure';
import { useRef, useState } from 'react';
import { useAnnounce } from './announcements';
import { useFaultWords } from './words';

/** Runs what a press starts, one run at a time, and announces a failure. */
export function useTask(task: () => unknown): {
  run(): Promise<void>;
  isRunning: boolean;
} {
  const announce = useAnnounce();
  const wordsFor = useFaultWords();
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
      announce(wordsFor(asFailure(error)), 'danger'),
    );
    hasStarted.current = false;
    setRunning(false);
  }

  return { run, isRunning };
}
