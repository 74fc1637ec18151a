import { ActionButton, LoadedPage, ScrollBody, TitledPage } from '@components';
import type { Customer } from '@guaya/domain';
import { useToast } from '@hooks/common/useToast';
import { useCustomer, useMergeCustomers } from '@hooks/customers/useCustomer';
import type { RouteProps } from '@navigation/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { combineReads } from './parts/combineReads';
import { MergePreview } from './parts/MergePreview';
import { SameRecordPage } from './parts/SameRecordPage';

export function MergeCustomersScreen({
  route,
  navigation,
}: RouteProps<'MergeCustomers'>): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { keptId, customerId: duplicateId } = route.params;
  const read = combineReads(useCustomer(keptId), useCustomer(duplicateId));
  const mergeCustomers = useMergeCustomers();
  const title = t('customers.merge.title');

  async function merge(kept: Customer, duplicate: Customer): Promise<void> {
    await mergeCustomers(kept, duplicate);
    showToast(t('customers.merge.done'));
    if (navigation.isFocused()) {
      navigation.popTo('CustomerProfile', { customerId: kept.id });
    }
  }

  function swap(): void {
    navigation.setParams({ keptId: duplicateId, customerId: keptId });
  }

  if (keptId === duplicateId) {
    return (
      <SameRecordPage title={title} reason={t('errors.mergeWithItself')} />
    );
  }
  return (
    <LoadedPage title={title} read={read}>
      {([kept, duplicate]) => (
        <TitledPage
          title={title}
          footer={
            <ActionButton
              needsConnection
              label={t('customers.merge.confirm')}
              onPress={() => merge(kept, duplicate)}
            />
          }
        >
          <ScrollBody>
            <MergePreview kept={kept} duplicate={duplicate} onSwap={swap} />
          </ScrollBody>
        </TitledPage>
      )}
    </LoadedPage>
  );
}
