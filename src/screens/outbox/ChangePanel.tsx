import {
  ActionButton,
  Banner,
  Confirmation,
  ItemRow,
  Panel,
  Row,
  StatusTag,
} from '@components';
import { useRuntime } from '@hooks/runtime';
import { useFaultWords } from '@hooks/words';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { Change, Draft } from '@store/outbox.slice';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function ChangePanel({ change }: { change: Change }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const navigation = useNavigation();
  const wordsFor = useFaultWords();
  const [isDiscarding, setDiscarding] = useState(false);
  const { id, kind, title, draft, refusal } = change;

  function reopen({ screen, params }: Draft): void {
    navigation.dispatch(StackActions.push(screen, { ...params, changeId: id }));
  }

  async function discard(): Promise<void> {
    await outbox.discard(id);
    // Changes that it held back get their own verdict now.
    outbox.flush();
  }

  return (
    <Panel>
      <ItemRow
        title={title}
        caption={t(`outbox.kinds.${kind}`)}
        trailing={
          <StatusTag
            tone={refusal ? 'danger' : 'attention'}
            label={t(refusal ? 'outbox.isRefused' : 'outbox.isWaiting')}
          />
        }
      />
      {refusal && <Banner tone="danger" message={wordsFor(refusal)} />}
      <Row gap="cards">
        <ActionButton
          fill
          look="outline"
          label={t('common.discard')}
          onPress={() => setDiscarding(true)}
        />
        {refusal && draft && (
          <ActionButton
            fill
            label={t('outbox.correct')}
            onPress={() => reopen(draft)}
          />
        )}
        {refusal && !draft && (
          <ActionButton
            fill
            label={t('common.retry')}
            onPress={() => outbox.retry(id)}
          />
        )}
      </Row>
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
