import { Confirmation } from '@components';
import {
  customerMotorcycleRef,
  type MotorcycleWithCustomer,
} from '@guaya/domain';
import { useUnlinkOwner } from '@hooks/customers/useLinks';
import { useNavigation } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineRow } from './OnlineRow';

/** Links a motorcycle to its owner's app, or ends the link. */
export function OwnerLinkRow({
  customer,
  motorcycle,
}: MotorcycleWithCustomer): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const motorcycleRef = customerMotorcycleRef(customer, motorcycle);
  const unlink = useUnlinkOwner(motorcycleRef);
  const [isUnlinking, setUnlinking] = useState(false);

  if (!motorcycle.linked) {
    return (
      <OnlineRow
        icon={Smartphone}
        title={t('customers.link.action')}
        caption={t('customers.link.caption')}
        onPress={() => navigation.navigate('EnterLinkCode', motorcycleRef)}
      />
    );
  }
  return (
    <>
      <OnlineRow
        icon={Unlink}
        title={t('customers.unlink.action')}
        onPress={() => setUnlinking(true)}
      />
      {isUnlinking && (
        <Confirmation
          icon={Unlink}
          title={t('customers.unlink.question', { name: motorcycle.plate })}
          consequence={t('customers.unlink.forWorkshop')}
          confirm={{
            label: t('customers.unlink.confirm'),
            look: 'danger',
            needsConnection: true,
            onPress: () => unlink().then(() => setUnlinking(false)),
          }}
          onCancel={() => setUnlinking(false)}
        />
      )}
    </>
  );
}
