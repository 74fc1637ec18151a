import {
  ActionButton,
  AppText,
  Banner,
  InitialsAvatar,
  ItemRow,
  Panel,
  SectionHeading,
} from '@components';
import {
  formatPhone,
  isAdmitted,
  isOpenStatus,
  type Order,
} from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { useKnownCustomers } from '@hooks/customers/useCustomerBook';
import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderContactButtons } from './OrderContactButtons';

/** Says nothing about a customer who is not known to have the app. */
function OwnerLink({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { link, status, customerId, motorcycleId } = order;
  const hasApp = useKnownCustomers()
    .byId(customerId)
    ?.motorcycles.some(({ linked }) => linked);

  if (link === 'linked' && status === 'delivered') {
    return <Banner tone="success" message={t('orders.links.recorded')} />;
  }
  if (!isOpenStatus(status)) {
    return null;
  }
  if (link === 'linked') {
    return (
      <Banner tone="success" icon={Link} message={t('orders.links.linked')} />
    );
  }
  if (link === 'gone') {
    return <Banner message={t('orders.links.gone')} />;
  }
  return (
    hasApp && (
      <Banner icon={Unlink} message={t('orders.links.unlinked')}>
        <ActionButton
          look="outline"
          needsConnection
          label={t('orders.linkByCode')}
          onPress={() =>
            navigation.navigate('EnterLinkCode', { customerId, motorcycleId })
          }
        />
      </Banner>
    )
  );
}

function Contact({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasBook = isAdmitted(useUser(), 'book');
  const { customerName: name, customerId, motorcycleId } = order;
  if (!name) {
    return (
      <AppText color="secondaryText">{t('orders.erasedCustomer')}</AppText>
    );
  }
  const openProfile = (): void =>
    navigation.navigate('CustomerProfile', { customerId, motorcycleId });

  return (
    <>
      <ItemRow
        leading={<InitialsAvatar name={name} />}
        title={name}
        caption={formatPhone(order.customerPhone) || t('orders.noPhone')}
        onPress={hasBook ? openProfile : undefined}
      />
      <OrderContactButtons order={order} />
      <OwnerLink order={order} />
    </>
  );
}

export function OrderCustomer({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('orders.customer')} />
      <Panel>
        <Contact order={order} />
      </Panel>
    </>
  );
}
