import { FormPage, LoadedPage } from '@components';
import { formatNumber, orderEditSchema, type Order } from '@guaya/domain';
import { useCloseForm } from '@hooks/closeForm';
import { useEditOrder, useOrder } from '@hooks/orders';
import type { RouteProps } from '@navigation/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { valuesOfLine } from './lineValues';
import { WorkFields } from './WorkFields';

function EditOrderForm({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const close = useCloseForm();
  const editOrder = useEditOrder(order);
  return (
    <FormPage
      title={t('orders.edit')}
      subtitle={t('orders.numbered', { number: order.number })}
      schema={orderEditSchema}
      initialValues={{
        version: order.version,
        kmIn: formatNumber(order.kmIn),
        complaint: order.complaint,
        isOilChange: order.isOilChange,
        lines: order.lines.map(valuesOfLine),
        deposit: order.deposit > 0 ? formatNumber(order.deposit) : '',
        promisedOn: order.promisedOn ?? '',
      }}
      onSubmit={(edit, draft) => editOrder(edit, draft).then(close)}
    >
      <WorkFields />
    </FormPage>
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
