import {
  Banner,
  LoadedPage,
  ScrollBody,
  StaleNotice,
  TitledPage,
  UnsentTag,
} from '@components';
import { AREAS, type Customer } from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { useRuntime } from '@hooks/common/useRuntime';
import { useCustomer } from '@hooks/customers/useCustomer';
import { useIsOnlyOnPhone } from '@hooks/outbox/usePending';
import type { RouteProps } from '@navigation/types';
import { CustomerAppointments } from '@screens/appointments/CustomerAppointments';
import { CustomerOrders } from '@screens/orders/CustomerOrders';
import { CounterAnswers } from '@screens/search/CounterAnswers';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerContactButtons } from './contact/CustomerContactButtons';
import { AdminSection } from './parts/AdminSection';
import { DetailsSection } from './parts/DetailsSection';
import { FleetSection } from './parts/FleetSection';
import { MissingDetails } from './parts/MissingDetails';
import { NextJobButtons } from './parts/NextJobButtons';
import { ProfileHero } from './parts/ProfileHero';

function Sections({
  customer,
  pickedId,
}: {
  customer: Customer;
  pickedId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  const isSent = !useIsOnlyOnPhone(customer.id);
  return (
    <>
      <ProfileHero customer={customer} />
      <CounterAnswers customer={customer} />
      {isSent ? (
        <UnsentTag id={customer.id} />
      ) : (
        <Banner tone="attention" message={t('customers.profile.unsent')} />
      )}
      <CustomerContactButtons customerId={customer.id} />
      <MissingDetails customer={customer} />
      <FleetSection customer={customer} pickedId={pickedId} />
      {isSent && <CustomerAppointments customerId={customer.id} />}
      <CustomerOrders customerId={customer.id} />
      <DetailsSection customer={customer} />
      {isSent && role === 'admin' && <AdminSection customer={customer} />}
    </>
  );
}

export function CustomerProfileScreen({
  route,
  navigation,
}: RouteProps<'CustomerProfile'>): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { customerId, motorcycleId } = route.params;
  const read = useCustomer(customerId);
  const picked = read.data?.motorcycles.find(({ id }) => id === motorcycleId);
  const title = t('customers.customer');

  return (
    <LoadedPage title={title} read={read}>
      {customer => (
        <TitledPage
          title={title}
          action={{
            icon: Pencil,
            label: t('customers.profile.edit'),
            onPress: () => navigation.navigate('EditCustomer', { customerId }),
          }}
          footer={
            <NextJobButtons customerId={customerId} motorcycleId={picked?.id} />
          }
        >
          <ScrollBody key={customerId} onRefresh={() => runtime.refresh(AREAS)}>
            <StaleNotice read={read} />
            <Sections customer={customer} pickedId={picked?.id} />
          </ScrollBody>
        </TitledPage>
      )}
    </LoadedPage>
  );
}
