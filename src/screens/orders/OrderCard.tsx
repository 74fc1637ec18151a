import {
  AppText,
  Column,
  Panel,
  PlateBadge,
  Row,
  UnsentTag,
} from '@components';
import {
  formatPesos,
  isOpenStatus,
  motorcycleName,
  type Order,
} from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { mechanicLabel, orderTitle } from '@i18n/orders';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderStatusTag } from './OrderStatusTag';

export function OrderCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDateFormat();
  const isAdmin = useUser().role === 'admin';
  const needsMechanic =
    order.isMechanicDeactivated && isOpenStatus(order.status);
  const number = orderTitle(t, order);
  const day = dates.day(order.deliveredAt ?? order.createdAt, 'short');

  return (
    <Panel onPress={() => navigation.navigate('Order', { orderId: order.id })}>
      <Row spread wrap>
        <PlateBadge plate={order.plate} />
        <OrderStatusTag status={order.status} />
      </Row>
      <Column>
        <AppText variant="title" numberOfLines={1}>
          {order.customerName ?? t('orders.erasedCustomer')}
        </AppText>
        <AppText color="secondaryText" numberOfLines={2}>
          {[motorcycleName(order), order.complaint].filter(Boolean).join(' · ')}
        </AppText>
      </Column>
      <Row>
        <Column fill>
          <AppText variant="caption">{`${number} · ${day}`}</AppText>
          {isAdmin && (
            <AppText
              variant="caption"
              color={needsMechanic ? 'dangerText' : 'secondaryText'}
            >
              {mechanicLabel(t, order)}
            </AppText>
          )}
        </Column>
        <AppText variant="title">{formatPesos(order.total)}</AppText>
      </Row>
      <UnsentTag id={order.id} />
    </Panel>
  );
}
