import {
  ActionButton,
  Banner,
  LoadedPage,
  LoadingState,
  Panel,
  ScrollBody,
  SectionHeading,
  TitledPage,
} from '@components';
import { useToast } from '@hooks/common/useToast';
import { useCustomer } from '@hooks/customers/useCustomer';
import {
  useCustomerMotorcycle,
  useTransfer,
} from '@hooks/customers/useCustomerMotorcycle';
import type { RouteProps } from '@navigation/types';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { combineReads } from './parts/combineReads';
import { MotorcycleRow, PersonRow } from './parts/rows';
import { SameRecordPage } from './parts/SameRecordPage';

export function TransferMotorcycleScreen({
  route,
  navigation,
}: RouteProps<'TransferMotorcycle'>): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { sold, customerId: buyerId } = route.params;
  const buyerRead = useCustomer(buyerId);
  const read = combineReads(useCustomerMotorcycle(sold), buyerRead);
  const transferTo = useTransfer(sold);
  const title = t('customers.transfer.title');

  const [isSent, setSent] = useState(false);
  const isSameRecord = buyerId === sold.customerId;
  // A buyer who was registered on the way may have taken the plate over there.
  const buyerHasIt = buyerRead.data?.motorcycles.some(
    ({ id }) => id === sold.motorcycleId,
  );
  const isDone = isSent || (buyerHasIt === true && !isSameRecord);

  const showBuyer = useEffectEvent(() => {
    showToast(t('customers.transfer.done'));
    navigation.popTo('CustomerProfile', { ...sold, customerId: buyerId });
  });
  useEffect(() => {
    if (isDone) {
      showBuyer();
    }
  }, [isDone]);

  if (isSameRecord) {
    return <SameRecordPage title={title} reason={t('errors.alreadyTheirs')} />;
  }
  if (isDone) {
    return (
      <TitledPage title={title}>
        <LoadingState />
      </TitledPage>
    );
  }
  return (
    <LoadedPage title={title} read={read}>
      {([{ customer: seller, motorcycle }, buyer]) => (
        <TitledPage
          title={title}
          footer={
            <ActionButton
              needsConnection
              label={t('customers.transfer.confirm')}
              onPress={() => transferTo(buyerId).then(() => setSent(true))}
            />
          }
        >
          <ScrollBody>
            <Panel>
              <MotorcycleRow motorcycle={motorcycle} />
            </Panel>
            <SectionHeading title={t('customers.transfer.seller')} />
            <Panel>
              <PersonRow person={seller} />
            </Panel>
            <SectionHeading title={t('customers.transfer.buyer')} />
            <Panel>
              <PersonRow person={buyer} />
            </Panel>
            <Banner message={t('customers.transfer.ordersStay')} />
            {motorcycle.linked && (
              <Banner message={t('customers.transfer.linkEnds')} />
            )}
          </ScrollBody>
        </TitledPage>
      )}
    </LoadedPage>
  );
}
