import { AppText, Column, Panel, Row, UnsentTag } from '@components';
import {
  formatMileage,
  formatPesos,
  workDone,
  type Order,
} from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { orderTitle } from '@i18n/orders';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderSection } from './OrderSection';
import { OrderStatusTag } from './OrderStatusTag';

interface MotorcycleOrdersProps {
  /** Its present owner. */
  customerId: string;
  motorcycleId: string;
}

function VisitCard({
  order,
  isOtherOwner,
}: {
  order: Order;
  isOtherOwner: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDateFormat();
  const name = order.customerName ?? t('orders.erasedCustomer');
  return (
    <Panel onPress={() => navigation.navigate('Order', { orderId: order.id })}>
      <Column gap="tiny">
        <Row spread wrap>
          <AppText variant="title">{dates.day(order.createdAt)}</AppText>
          <AppText variant="title">{formatMileage(order.kmIn)}</AppText>
        </Row>
        <AppText numberOfLines={4}>{workDone(order)}</AppText>
        {isOtherOwner && (
          <AppText variant="caption">
            {t('orders.earlierOwner', { name })}
          </AppText>
        )}
      </Column>
      <Row spread wrap>
        <AppText variant="caption">
          {`${orderTitle(t, order)} · ${formatPesos(order.total)}`}
        </AppText>
        <OrderStatusTag status={order.status} />
      </Row>
      <UnsentTag id={order.id} />
    </Panel>
  );
}

/** What was done to a motorcycle and when, whoever owned it then. */
export function MotorcycleOrders({
  customerId,
  motorcycleId,
}: MotorcycleOrdersProps): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useUser().role === 'admin';
  return (
    <OrderSection
      title={t('orders.pastWork')}
      filter={{ motorcycleId }}
      whenEmpty={t(isAdmin ? 'orders.noPastWork' : 'orders.noPastWorkOfMine')}
      renderOrder={order => (
        <VisitCard
          order={order}
          isOtherOwner={order.customerId !== customerId}
        />
      )}
    />
  );
}
