import { StatusTag } from '@components';
import type { OrderStatus } from '@guaya/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_LOOKS } from './statusLooks';

export function OrderStatusTag({ status }: { status: OrderStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusTag
      tone={STATUS_LOOKS[status].tone}
      label={t(`orders.statuses.${status}`)}
    />
  );
}
