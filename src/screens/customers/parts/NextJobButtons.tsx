import { ActionButton, Row } from '@components';
import { useUser } from '@hooks/account/useUser';
import type { PickedCustomer } from '@navigation/types';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function NextJobButtons(picked: PickedCustomer): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions } = useUser();
  return (
    <Row gap="cards">
      {permissions.canManageAppointments && (
        <ActionButton
          fill
          look="outline"
          label={t('customers.profile.newAppointment')}
          onPress={() => navigation.navigate('CounterBooking', picked)}
        />
      )}
      {permissions.canCreateOrders && (
        <ActionButton
          fill
          label={t('customers.profile.newOrder')}
          onPress={() => navigation.navigate('NewOrder', picked)}
        />
      )}
    </Row>
  );
}
