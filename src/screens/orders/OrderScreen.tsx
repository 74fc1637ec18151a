import {
  ActionButton,
  Banner,
  LoadedPage,
  ScrollBody,
  StaleNotice,
  TitledPage,
} from '@components';
import { isOpenStatus, type Order } from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import type { Read } from '@hooks/data/useRead';
import { useOrder } from '@hooks/orders/useOrders';
import { useReceipts } from '@hooks/orders/useReceipts';
import { useIsOnlyOnPhone, useIsUnsent } from '@hooks/outbox/usePending';
import { orderTitle } from '@i18n/orders';
import type { RouteProps } from '@navigation/types';
import FileText from 'lucide-react-native/icons/file-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CancelOrderButton } from './CancelOrderButton';
import { OrderCustomer } from './OrderCustomer';
import { OrderHero } from './OrderHero';
import { OrderMechanic } from './OrderMechanic';
import { OrderWork } from './OrderWork';
import { StatusButton } from './StatusButton';

function OrderPage({
  order,
  read,
}: {
  order: Order;
  read: Read<Order>;
}): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useUser().role === 'admin';
  const hasUnsentEdit = useIsUnsent(order.id);
  const isOnServer = !useIsOnlyOnPhone(order.id);
  const receipts = useReceipts(order);
  const { status, receiptKey } = order;
  const isOpen = isOpenStatus(status);
  const receiptButton = {
    icon: ReceiptText,
    label: t('orders.receipt.issue'),
    disabled: hasUnsentEdit,
    onPress: receipts.issue,
  };

  return (
    <TitledPage
      title={orderTitle(t, order)}
      subtitle={order.customerName ?? undefined}
      footer={
        isOpen ? (
          <StatusButton order={order} disabled={hasUnsentEdit} />
        ) : (
          status === 'delivered' && <ActionButton {...receiptButton} />
        )
      }
    >
      <ScrollBody onRefresh={read.refetch}>
        <StaleNotice read={read} />
        {hasUnsentEdit && (
          <Banner tone="attention" message={t('orders.unsentEdit')} />
        )}
        <OrderHero order={order} />
        <OrderWork order={order} />
        <OrderCustomer order={order} />
        {isAdmin && isOnServer && <OrderMechanic order={order} />}
        {isOpen && <ActionButton look="brand" {...receiptButton} />}
        {receiptKey && status !== 'cancelled' && (
          <ActionButton
            look="outline"
            needsConnection
            icon={FileText}
            label={t('orders.receipt.resend')}
            disabled={hasUnsentEdit}
            onPress={receipts.resend}
          />
        )}
        {isOpen && isOnServer && <CancelOrderButton order={order} />}
      </ScrollBody>
    </TitledPage>
  );
}

export function OrderScreen({ route }: RouteProps<'Order'>): ReactNode {
  const { t } = useTranslation();
  const read = useOrder(route.params.orderId);
  return (
    <LoadedPage title={t('orders.one')} read={read}>
      {order => <OrderPage order={order} read={read} />}
    </LoadedPage>
  );
}
