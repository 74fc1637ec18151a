import { Confirmation, RowGroup, SectionHeading } from '@components';
import type { Customer } from '@guaya/domain';
import { useToast } from '@hooks/common/useToast';
import { useEraseCustomer } from '@hooks/customers/useCustomer';
import { useNavigation } from '@react-navigation/native';
import Merge from 'lucide-react-native/icons/merge';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineRow } from './OnlineRow';

export function AdminSection({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const eraseCustomer = useEraseCustomer(customer.id);
  const [isErasing, setErasing] = useState(false);

  function pickDuplicate(): void {
    navigation.navigate('FindCustomer', {
      title: t('customers.merge.pick'),
      next: { screen: 'MergeCustomers', params: { keptId: customer.id } },
    });
  }

  async function erase(): Promise<void> {
    await eraseCustomer();
    setErasing(false);
    showToast(t('customers.erase.done'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <SectionHeading title={t('customers.profile.manage')} />
      <RowGroup>
        <OnlineRow
          icon={Merge}
          title={t('customers.merge.action')}
          caption={t('customers.merge.caption')}
          onPress={pickDuplicate}
        />
        <OnlineRow
          icon={Trash}
          tone="danger"
          title={t('customers.erase.action')}
          caption={t('customers.erase.caption')}
          onPress={() => setErasing(true)}
        />
      </RowGroup>
      {isErasing && (
        <Confirmation
          icon={Trash}
          title={t('customers.erase.question', { name: customer.name })}
          consequence={t('customers.erase.consequence')}
          confirm={{
            label: t('customers.erase.confirm'),
            look: 'danger',
            needsConnection: true,
            onPress: erase,
          }}
          onCancel={() => setErasing(false)}
        />
      )}
    </>
  );
}
