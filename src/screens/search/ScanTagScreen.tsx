import { ActionButton, EmptyState, ScrollBody, TitledPage } from '@components';
import { customerMotorcycleRef } from '@guaya/domain';
import { useContinueWith } from '@hooks/search/useContinueWith';
import { useLocateMotorcycle } from '@hooks/search/useCustomerSearch';
import type { RouteProps } from '@navigation/types';
import Nfc from 'lucide-react-native/icons/nfc';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TagReader } from './TagReader';

export function ScanTagScreen({
  route,
  navigation,
}: RouteProps<'ScanTag'>): ReactNode {
  const { t } = useTranslation();
  const { next } = route.params;
  const locate = useLocateMotorcycle();
  const continueWith = useContinueWith(next);
  const [unknownTagId, setUnknownTagId] = useState<string | null>(null);

  async function open(nfcTagId: string): Promise<void> {
    const held = await locate({ nfcTagId });
    if (held) {
      continueWith(customerMotorcycleRef(held.customer, held.motorcycle));
    } else {
      setUnknownTagId(nfcTagId);
    }
  }

  function chooseItsMotorcycle(): void {
    navigation.push('FindCustomer', {
      title: t('search.tag.whose'),
      next: { screen: 'AssignTag', params: { nfcTagId: unknownTagId, next } },
    });
  }

  if (!unknownTagId) {
    return (
      <TitledPage title={t('search.tag.scan')}>
        <ScrollBody>
          <TagReader onRead={open} />
        </ScrollBody>
      </TitledPage>
    );
  }
  return (
    <TitledPage
      title={t('search.tag.scan')}
      footer={
        <>
          <ActionButton
            needsConnection
            label={t('search.tag.linkToOne')}
            onPress={chooseItsMotorcycle}
          />
          <ActionButton
            look="outline"
            label={t('search.tag.scanAnother')}
            onPress={() => setUnknownTagId(null)}
          />
        </>
      }
    >
      <ScrollBody>
        <EmptyState
          icon={Nfc}
          title={t('search.tag.unknown')}
          body={t('search.tag.unknownBody')}
        />
      </ScrollBody>
    </TitledPage>
  );
}
