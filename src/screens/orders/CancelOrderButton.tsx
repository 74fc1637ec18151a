import { ActionButton, Confirmation } from '@components';
import { formatPesos, type Order } from '@guaya/domain';
import { useMoveOrder } from '@hooks/orders/useOrders';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_LOOKS } from './statusLooks';

export function CancelOrderButton({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const moveTo = useMoveOrder(order);
  const [isAsking, setAsking] = useState(false);
  const refund =
    order.deposit > 0
      ? t('orders.cancelWithDeposit', { deposit: formatPesos(order.deposit) })
      : '';
  return (
    <>
      <ActionButton
        look="dangerOutline"
        needsConnection
        label={t('orders.cancel')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Confirmation
          icon={STATUS_LOOKS.cancelled.icon}
          title={t('orders.cancelTitle', { number: order.number })}
          consequence={`${t('orders.cancelBody')} ${refund}`.trim()}
          confirm={{
            label: t('orders.cancel'),
            look: 'danger',
            onPress: () => moveTo('cancelled'),
          }}
          cancelLabel={t('orders.keep')}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
