import { useRuntime } from '@hooks/common/useRuntime';
import { useToast } from '@hooks/common/useToast';
import type {
  AnswerOf,
  Command,
  CommandType,
  PayloadOf,
} from '@outbox/commands';
import type { SaveResult } from '@outbox/Outbox';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefusedChange } from './useRefusedChange';

/** `title` tells the change apart in the tray. */
export type Save<Type extends CommandType> = (
  payload: PayloadOf<Type>,
  title: string,
) => Promise<SaveResult<AnswerOf<Type>>>;

/** For forms: the command is stored on the phone, then sent now or later. */
export function useCommand<Type extends CommandType>(type: Type): Save<Type> {
  const { outbox } = useRuntime();
  const { t } = useTranslation();
  const showToast = useToast();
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
      showToast(t('outbox.savedForLater'), 'attention');
    }
    return result as SaveResult<AnswerOf<Type>>;
  };
}
