import { useIsUnsent } from '@hooks/outbox/usePending';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusTag } from './StatusTag';

/** Marks a record that shows a change which the server has yet to hear of. */
export function UnsentTag({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  return (
    useIsUnsent(id) && <StatusTag tone="attention" label={t('outbox.unsent')} />
  );
}
