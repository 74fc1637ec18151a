import {
  ActionButton,
  Banner,
  LoadedPage,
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
import type { ReactNode } from 'react';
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
  const read = combineReads(useCustomerMotorcycle(sold), useCustomer(buyerId));
  const transferTo = useTransfer(sold);
  const title = t('customers.transfer.title');

  async function transfer(): Promise<void> {
    await transferTo(buyerId);
    showToast(t('customers.transfer.done'));
    if (navigation.isFocused()) {
      navigation.popTo('CustomerProfile', { ...sold, customerId: buyerId });
    }
  }

  if (buyerId === sold.customerId) {
    return <SameRecordPage title={title} reason={t('errors.alreadyTheirs')} />;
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
              onPress={transfer}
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
