import { useRuntime } from '@hooks/common/useRuntime';
import type { WriteCall } from '@services/calls';
import { RetrySafeWriter } from '@services/RetrySafeWriter';
import { useCallback, useState } from 'react';

/** For what needs the server's answer now: booking, confirming, merging. */
export function useSend(): <Answer>(
  call: WriteCall<Answer>,
) => Promise<Answer> {
  const runtime = useRuntime();
  const [writer] = useState(() => new RetrySafeWriter(runtime.client));
  return useCallback(
    // A refusal refreshes too: it often means that the screen was out of date.
    call =>
      writer.send(call).finally(() => {
        runtime.refresh(call.stale);
      }),
    [runtime, writer],
  );
}
