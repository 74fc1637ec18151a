import type {
  AnswerOf,
  Command,
  CommandType,
  PayloadOf,
} from '@outbox/commands';
import type { SaveResult } from '@outbox/Outbox';
import type { WriteCall } from '@services/calls';
import { RetrySafeWriter } from '@services/RetrySafeWriter';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnounce } from './announcements';
import { useRefusedChange } from './pending';
import { useRuntime } from './runtime';

/** `title` tells the change apart in the tray. */
export type Save<Type extends CommandType> = (
  payload: PayloadOf<Type>,
  title: string,
) => Promise<SaveResult<AnswerOf<Type>>>;

/** For forms: the command is stored on the phone, then sent now or later. */
export function useCommand<Type extends CommandType>(type: Type): Save<Type> {
  const { outbox } = useRuntime();
  const { t } = useTranslation();
  const announce = useAnnounce();
  const refused = useRefusedChange();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return async (payload, title) => {
    const result = await outbox.save({ type, payload } as Command, title, {
      corrects: refused?.type === type ? refused.id : undefined,
      isFormOpen: () => isMounted.current,
    });
    if (result.outcome === 'waiting') {
      announce(t('outbox.savedForLater'), 'attention');
    }
    return result as SaveResult<AnswerOf<Type>>;
  };
}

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
