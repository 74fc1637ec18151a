import {
  ActionButton,
  Banner,
  Confirmation,
  ItemRow,
  Panel,
  StatusTag,
} from '@components';
import { useErrorMessage } from '@hooks/common/useErrorMessage';
import { useRuntime } from '@hooks/common/useRuntime';
import type { Change } from '@outbox/change';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangeDetails } from './ChangeDetails';
import { RefusalActions } from './RefusalActions';

export function ChangePanel({ change }: { change: Change }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useRuntime();

  const messageFor = useErrorMessage();
  const [isDiscarding, setDiscarding] = useState(false);
  const { type, error: refusal } = change;
  const action = t(`outbox.commands.${type}`);
  const title = change.title || action;

  async function discard(): Promise<void> {
    await outbox.discard(change);
    // Changes that it held back are sent now.
    outbox.flush();
  }

  return (
    <Panel>
      <ItemRow
        title={title}
        caption={change.title && action}
        trailing={
          <StatusTag
            tone={refusal ? 'danger' : 'attention'}
            label={t(refusal ? 'outbox.isRefused' : 'outbox.isWaiting')}
          />
        }
      />
      <ChangeDetails change={change} />
      {refusal && <Banner tone="danger" message={messageFor(refusal)} />}
      {refusal && type !== 'unreadable' && <RefusalActions change={change} />}
      <ActionButton
        look="dangerOutline"
        label={t('common.discard')}
        onPress={() => setDiscarding(true)}
      />
      {isDiscarding && (
        <Confirmation
          title={t('outbox.discardTitle')}
          consequence={t('outbox.discardBody', { title })}
          confirm={{
            label: t('common.discard'),
            look: 'danger',
            onPress: discard,
          }}
          onCancel={() => setDiscarding(false)}
        />
      )}
    </Panel>
  );
}
