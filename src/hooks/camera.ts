import type { PermissionAnswer } from '@device/types';
import { useCallback, useEffect, useState } from 'react';
import { useDevice } from './runtime';

/** Asks on opening. The answer is undefined while the system's question is up. */
export function useCameraPermission(): {
  answer: PermissionAnswer | undefined;
  askAgain(): Promise<void>;
} {
  const { plateCamera } = useDevice();
  const [answer, setAnswer] = useState<PermissionAnswer>();
  const ask = useCallback(
    () =>
      plateCamera
        .requestPermission()
        .then(setAnswer, () => setAnswer('denied')),
    [plateCamera],
  );
  useEffect(() => {
    ask();
  }, [ask]);
  return { answer, askAgain: ask };
}
