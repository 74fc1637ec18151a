import { ActionButton, Banner } from '@components';
import type { OrderStatus } from '@guaya/domain';
import { useOpenOrderOf } from '@hooks/orders/useOrders';
import type { RouteProps } from '@navigation/types';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface OpenOrderNoticeProps {
  motorcycleId: string;
  status: OrderStatus;
}

/** Heads off a second order for a motorcycle that is in the workshop already. */
export function OpenOrderNotice({
  motorcycleId,
  status,
}: OpenOrderNoticeProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<RouteProps<'NewOrder'>['navigation']>();
  const order = useOpenOrderOf(motorcycleId);
  return (
    <Banner
      tone="attention"
      message={t('orders.alreadyOpen', {
        status: t(`orders.statuses.${status}`),
      })}
    >
      {order && (
        <ActionButton
          look="outline"
          label={t('orders.seeOpen')}
          onPress={() => navigation.replace('Order', { orderId: order.id })}
        />
      )}
    </Banner>
  );
}
