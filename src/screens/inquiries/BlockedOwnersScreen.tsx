import {
  ActionButton,
  InitialsAvatar,
  ItemRow,
  PagedList,
  Panel,
  TitledPage,
} from '@components';
import type { BlockedOwner } from '@guaya/domain';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { useBlockedOwners } from '@hooks/inquiries/useBlocking';
import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockQuestion } from './BlockOwner';

export function BlockedOwnersScreen(): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const owners = useBlockedOwners();
  const [chosen, setChosen] = useState<BlockedOwner>();
  return (
    <TitledPage title={t('inquiries.blocking.title')}>
      <PagedList
        read={owners}
        renderItem={owner => (
          <Panel>
            <ItemRow
              leading={<InitialsAvatar name={owner.name} />}
              title={owner.name}
              caption={t('inquiries.blocking.since', {
                day: dates.day(owner.blockedAt),
              })}
            />
            <ActionButton
              look="outline"
              label={t('inquiries.blocking.unblock.button')}
              onPress={() => setChosen(owner)}
            />
          </Panel>
        )}
        empty={{
          icon: Ban,
          title: t('inquiries.blocking.emptyTitle'),
          body: t('inquiries.blocking.emptyBody'),
        }}
      />
      {chosen && (
        <BlockQuestion
          owner={chosen}
          action="unblock"
          onClose={() => setChosen(undefined)}
        />
      )}
    </TitledPage>
  );
}
