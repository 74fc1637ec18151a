import type { PermissionAnswer } from '@device/types';
import { useDevice } from '@hooks/common/useRuntime';
import { useCallback, useEffect, useState } from 'react';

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
