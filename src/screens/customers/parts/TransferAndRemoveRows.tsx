import { Confirmation, RowGroup } from '@components';
import {
  customerMotorcycleRef,
  type MotorcycleWithCustomer,
} from '@guaya/domain';
import { useRemoveCustomerMotorcycle } from '@hooks/customers/useCustomerMotorcycle';
import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineRow } from './OnlineRow';

/** The two ways a motorcycle leaves its customer. */
export function TransferAndRemoveRows({
  customer,
  motorcycle,
}: MotorcycleWithCustomer): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const motorcycleRef = customerMotorcycleRef(customer, motorcycle);
  const removeFromFleet = useRemoveCustomerMotorcycle(motorcycleRef);
  const [isRemoving, setRemoving] = useState(false);

  function pickBuyer(): void {
    navigation.navigate('FindCustomer', {
      title: t('customers.transfer.pick', { plate: motorcycle.plate }),
      next: { screen: 'TransferMotorcycle', params: { sold: motorcycleRef } },
    });
  }

  async function remove(): Promise<void> {
    await removeFromFleet();
    setRemoving(false);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <RowGroup>
        <OnlineRow
          icon={ArrowRightLeft}
          title={t('customers.transfer.action')}
          caption={t('customers.transfer.caption')}
          onPress={pickBuyer}
        />
        <OnlineRow
          icon={Trash}
          tone="danger"
          title={t('customers.remove.action')}
          onPress={() => setRemoving(true)}
        />
      </RowGroup>
      {isRemoving && (
        <Confirmation
          icon={Trash}
          title={t('customers.remove.question', { plate: motorcycle.plate })}
          consequence={t('customers.remove.consequence')}
          confirm={{
            label: t('customers.remove.confirm'),
            look: 'danger',
            needsConnection: true,
            onPress: remove,
          }}
          onCancel={() => setRemoving(false)}
        />
      )}
    </>
  );
}
