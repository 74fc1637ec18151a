import {
  ActionButton,
  AppText,
  Loaded,
  Panel,
  SectionHeading,
} from '@components';
import type { Order, OrderFilter } from '@guaya/domain';
import { useOrders } from '@hooks/orders/useOrders';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderCard } from './OrderCard';

const ORDERS_AT_A_TIME = 5;

interface OrderSectionProps {
  title: string;
  filter: OrderFilter;
  whenEmpty: string;
  renderOrder?(order: Order): ReactNode;
}

/** The latest few orders under a heading, inside another screen's scroll. */
export function OrderSection({
  title,
  filter,
  whenEmpty,
  renderOrder = order => <OrderCard order={order} />,
}: OrderSectionProps): ReactNode {
  const { t } = useTranslation();
  const read = useOrders({ ...filter, limit: ORDERS_AT_A_TIME });
  return (
    <>
      <SectionHeading title={title} />
      <Loaded read={read}>
        {orders =>
          orders.length === 0 ? (
            <Panel>
              <AppText color="secondaryText">{whenEmpty}</AppText>
            </Panel>
          ) : (
            orders.map(order => (
              <Fragment key={order.id}>{renderOrder(order)}</Fragment>
            ))
          )
        }
      </Loaded>
      {read.hasMore && (
        <ActionButton
          look="outline"
          needsConnection
          label={t('orders.showMore')}
          onPress={read.loadMore}
        />
      )}
    </>
  );
}
