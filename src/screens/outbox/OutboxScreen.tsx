import {
  ActionButton,
  Banner,
  EmptyState,
  ScrollBody,
  ShiftGuard,
  TitledPage,
} from '@components';
import { useTray } from '@hooks/outbox/useTray';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangePanel } from './ChangePanel';

export function OutboxScreen(): ReactNode {
  const { t } = useTranslation();
  const { changes, canSend, isHeldUp, sendNow } = useTray();
  return (
    <TitledPage
      title={t('outbox.title')}
      footer={
        canSend && (
          <ActionButton
            needsConnection
            label={t('outbox.sendNow')}
            onPress={sendNow}
          />
        )
      }
    >
      <ScrollBody>
        {isHeldUp && <Banner tone="attention" message={t('outbox.heldUp')} />}
        <ShiftGuard keys={changes.map(({ id }) => id)}>
          {changes.map(change => (
            <ChangePanel key={change.id} change={change} />
          ))}
        </ShiftGuard>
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
