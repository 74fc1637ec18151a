import { AREAS } from '@guaya/domain';
import { useRuntime } from '@hooks/common/useRuntime';
import { POLL_MS } from '@hooks/data/useRead';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Lets a mechanic's phone learn of new orders and permissions while it sits open. */
export function useAccountPolling(): void {
  const runtime = useRuntime();
  useEffect(() => {
    const timer = setInterval(() => {
      if (focusManager.isFocused()) {
        runtime.refresh(AREAS);
      }
    }, POLL_MS);
    return () => clearInterval(timer);
  }, [runtime]);
}
