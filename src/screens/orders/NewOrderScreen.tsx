import {
  ActionButton,
  FormChoice,
  FormMotorcycle,
  FormPage,
  LoadedPage,
  Panel,
  useFormField,
} from '@components';
import type { Customer, Member } from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { useNewId } from '@hooks/common/useNewId';
import { useCustomer } from '@hooks/customers/useCustomer';
import { useOrderCommand } from '@hooks/orders/useOrders';
import { useRefusedPayload } from '@hooks/outbox/useRefusedChange';
import { useActiveMechanics } from '@hooks/team/useTeam';
import type { RouteProps } from '@navigation/types';
import { queuedOrderSchema } from '@outbox/commands/orders';
import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OpenOrderNotice } from './OpenOrderNotice';
import { orderValues } from './orderValues';
import { WorkFields } from './WorkFields';

interface MotorcyclePanelProps {
  customer: Customer;
  /** The one that a plate, a tag or an appointment has already named. */
  namedId: string | undefined;
}

function MotorcyclePanel({
  customer: { id: customerId, motorcycles },
  namedId,
}: MotorcyclePanelProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const named = motorcycles.find(({ id }) => id === namedId);
  return (
    <Panel>
      <FormMotorcycle
        name="motorcycleId"
        motorcycles={named ? [named] : motorcycles}
      >
        {!named && (
          <ActionButton
            look="outline"
            icon={Plus}
            label={t('orders.addMotorcycle')}
            onPress={() =>
              navigation.navigate('AddCustomerMotorcycle', { customerId })
            }
          />
        )}
      </FormMotorcycle>
    </Panel>
  );
}

function WorkOnChosenMotorcycle({
  customer,
}: {
  customer: Customer;
}): ReactNode {
  const { value: chosenId } = useFormField<string>('motorcycleId');
  const chosen = customer.motorcycles.find(({ id }) => id === chosenId);
  // While it is being saved, the order in the book is this very one.
  const { isSubmitting } = useFormikContext();
  return (
    <>
      {chosen?.orderStatus && !isSubmitting && (
        <OpenOrderNotice motorcycleId={chosen.id} status={chosen.orderStatus} />
      )}
      <WorkFields lastKm={chosen?.currentKm} focusKm={Boolean(chosen)} />
    </>
  );
}

function MechanicPanel({ mechanics }: { mechanics: Member[] }): ReactNode {
  const { t } = useTranslation();
  const { value: chosenId } = useFormField<string>('mechanicId');
  if (mechanics.length === 0 && !chosenId) {
    return null;
  }
  return (
    <Panel>
      <FormChoice
        name="mechanicId"
        label={t('orders.mechanic')}
        choices={[
          { value: '', label: t('orders.unassigned') },
          ...mechanics.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
    </Panel>
  );
}

function NewOrderForm({
  customer,
  route,
  navigation,
}: RouteProps<'NewOrder'> & { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const id = useNewId();
  const isAdmin = useUser().role === 'admin';
  const openOrder = useOrderCommand('openOrder');
  const refused = useRefusedPayload('openOrder');
  const mechanics = useActiveMechanics().data ?? [];
  const { motorcycleId, appointmentId, complaint, isOilChange } = route.params;

  return (
    <FormPage
      title={t('orders.new')}
      subtitle={customer.name}
      schema={queuedOrderSchema}
      initialValues={{
        id,
        customerId: customer.id,
        motorcycleId: motorcycleId ?? '',
        appointmentId,
        ...refused,
        mechanicId: refused?.mechanicId ?? '',
        ...orderValues(refused ?? { complaint, isOilChange }),
      }}
      submit={{ label: t('orders.create') }}
      onSubmit={async order => {
        const mechanicName =
          mechanics.find(mechanic => mechanic.id === order.mechanicId)?.name ??
          null;
        await openOrder({ ...order, mechanicName }, customer.name);
        navigation.replace('Order', { orderId: order.id });
      }}
    >
      <MotorcyclePanel customer={customer} namedId={motorcycleId} />
      <WorkOnChosenMotorcycle customer={customer} />
      {isAdmin && <MechanicPanel mechanics={mechanics} />}
    </FormPage>
  );
}

export function NewOrderScreen(props: RouteProps<'NewOrder'>): ReactNode {
  const { t } = useTranslation();
  const read = useCustomer(props.route.params.customerId);
  return (
    <LoadedPage title={t('orders.new')} read={read}>
      {customer => <NewOrderForm {...props} customer={customer} />}
    </LoadedPage>
  );
}
