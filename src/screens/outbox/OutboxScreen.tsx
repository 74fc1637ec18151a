import { ActionButton, EmptyState, TitledPage, ScrollBody } from '@components';
import { useRuntime, useStoreState } from '@hooks/runtime';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangePanel } from './ChangePanel';

export function OutboxScreen(): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const changes = useStoreState(state => state.outbox);
  const isAnyWaiting = changes.some(change => !change.refusal);
  return (
    <TitledPage
      title={t('outbox.title')}
      footer={
        isAnyWaiting && (
          <ActionButton
            needsConnection
            label={t('outbox.sendNow')}
            onPress={() => outbox.flush()}
          />
        )
      }
    >
      <ScrollBody>
        {changes.map(change => (
          <ChangePanel key={change.id} change={change} />
        ))}
        {changes.length === 0 && (
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t('outbox.emptyTitle')}
            body={t('outbox.emptyBody')}
          />
        )}
      </ScrollBody>
    </TitledPage>
  );
}
