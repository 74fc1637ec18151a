import { EditFormPage, LoadedPage } from '@components';
import { orderFieldsOf, orderFieldsSchema, type Order } from '@guaya/domain';
import { useCloseForm } from '@hooks/common/useCloseForm';
import { useOrder, useOrderCommand } from '@hooks/orders/useOrders';
import { orderTitle } from '@i18n/orders';
import type { RouteProps } from '@navigation/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { orderValues } from './orderValues';
import { WorkFields } from './WorkFields';

function EditOrderForm({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const close = useCloseForm();
  const editOrder = useOrderCommand('editOrder');
  return (
    <EditFormPage
      title={t('orders.edit')}
      subtitle={orderTitle(t, order)}
      schema={orderFieldsSchema}
      record={orderFieldsOf(order)}
      valuesOf={fields => orderValues(fields, order.lines)}
      onSubmit={change =>
        editOrder(
          { ...change, target: order.id },
          `${orderTitle(t, order)} · ${order.plate}`,
        ).then(close)
      }
    >
      <WorkFields lastKm={order.kmIn} />
    </EditFormPage>
  );
}

export function EditOrderScreen({ route }: RouteProps<'EditOrder'>): ReactNode {
  const { t } = useTranslation();
  return (
    <LoadedPage title={t('orders.edit')} read={useOrder(route.params.orderId)}>
      {order => <EditOrderForm order={order} />}
    </LoadedPage>
  );
}
