import { AppText, Hero, PlateBadge, Row } from '@components';
import {
  formatNumber,
  formatPesos,
  motorcycleName,
  ORDER_STATUSES,
  type Order,
  type OrderStatus,
} from '@guaya/domain';
import { useDateFormat } from '@hooks/common/useDateFormat';
import { colors, corners } from '@theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OrderStatusTag } from './OrderStatusTag';

const STEPS: OrderStatus[] = ORDER_STATUSES.filter(
  status => status !== 'cancelled',
);

function Steps({ status }: { status: OrderStatus }): ReactNode {
  const reached = STEPS.indexOf(status);
  return (
    <Row aria-hidden gap="tiny">
      {STEPS.map((step, index) => (
        <View
          key={step}
          style={[styles.step, index <= reached && styles.reached]}
        />
      ))}
    </Row>
  );
}

export function OrderHero({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const name = motorcycleName(order);
  return (
    <Hero
      figures={[
        {
          label: t('orders.cameIn'),
          value: dates.day(order.createdAt, 'short'),
        },
        { label: t('orders.km'), value: formatNumber(order.kmIn) },
        { label: t('orders.sums.total'), value: formatPesos(order.total) },
      ]}
    >
      <Row spread wrap>
        <PlateBadge large plate={order.plate} />
        <OrderStatusTag status={order.status} />
      </Row>
      {name ? (
        <AppText variant="heading" color="onBrand">
          {name}
        </AppText>
      ) : null}
      <Steps status={order.status} />
    </Hero>
  );
}

const styles = StyleSheet.create({
  step: {
    flex: 1,
    height: 5,
    borderRadius: corners.round,
    backgroundColor: colors.onBrandVeil,
  },
  reached: { backgroundColor: colors.action },
});
