import type { Call } from '@services/calls';
import type { Draft, NewChange } from '@store/outbox.slice';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnounce } from './announcements';
import { useRuntime } from './runtime';

/** Saves a form. Resolves with the record, or with null if it waits in the outbox. */
export type SaveForm<Input, Answer> = (
  input: Input,
  draft?: Draft,
) => Promise<Answer | null>;

/** For forms: the change is stored on the phone, then sent now or later. */
export function useSave(): <Answer>(
  change: NewChange<Answer>,
) => Promise<Answer | null> {
  const { outbox } = useRuntime();
  const { t } = useTranslation();
  const announce = useAnnounce();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return useCallback(
    async change => {
      const answer = await outbox.save(change, () => isMounted.current);
      if (answer === null) {
        announce(t('outbox.savedForLater'), 'attention');
      }
      return answer;
    },
    [outbox, announce, t],
  );
}

/** For what needs the server's answer now: booking, confirming, merging. */
export function useSend(): <Answer>(call: Call<Answer>) => Promise<Answer> {
  const runtime = useRuntime();
  return useCallback(
    // A refusal refreshes too: it often means that the screen was out of date.
    call =>
      runtime.client.send(call).finally(() => {
        runtime.refreshReads();
      }),
    [runtime],
  );
}
