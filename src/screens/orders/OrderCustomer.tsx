import {
  ActionButton,
  AppText,
  Banner,
  ContactButtons,
  InitialsAvatar,
  ItemRow,
  Panel,
  SectionHeading,
} from '@components';
import {
  formatPesos,
  formatPhone,
  isOpenStatus,
  type Order,
} from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { useOwnWorkshop } from '@hooks/workshops/useWorkshop';
import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function OwnerLink({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canCreateOrders } = useUser().permissions;
  const { link, status, customerId, motorcycleId } = order;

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
  return (
    <Banner icon={Unlink} message={t(`orders.links.${link}`)}>
      {link === 'unlinked' && canCreateOrders && (
        <ActionButton
          look="outline"
          needsConnection
          label={t('orders.linkByCode')}
          onPress={() =>
            navigation.navigate('EnterLinkCode', { customerId, motorcycleId })
          }
        />
      )}
    </Banner>
  );
}

function messageKind({
  status,
  deposit,
}: Order): 'ready' | 'readyWithDeposit' | 'other' {
  if (status !== 'ready') {
    return 'other';
  }
  return deposit > 0 ? 'readyWithDeposit' : 'ready';
}

function Contact({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canCreateOrders } = useUser().permissions;
  const workshop = useOwnWorkshop().data;
  const { customerName: name, customerPhone: phone } = order;
  const { customerId, motorcycleId, plate, total, deposit } = order;

  if (!name || !phone) {
    return (
      <AppText color="secondaryText">{t('orders.erasedCustomer')}</AppText>
    );
  }

  const openProfile = (): void =>
    navigation.navigate('CustomerProfile', { customerId, motorcycleId });
  const message =
    workshop &&
    t(`orders.whatsApp.${messageKind(order)}`, {
      name,
      plate,
      workshop: workshop.name,
      total: formatPesos(total),
      deposit: formatPesos(deposit),
    });

  return (
    <>
      <ItemRow
        leading={<InitialsAvatar name={name} />}
        title={name}
        caption={formatPhone(phone)}
        onPress={canCreateOrders ? openProfile : undefined}
      />
      <ContactButtons phone={phone} message={message} />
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
