import { useUser } from '@hooks/account/useUser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderSection } from './OrderSection';

export function CustomerOrders({
  customerId,
}: {
  customerId: string;
}): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useUser().role === 'admin';
  return (
    <OrderSection
      title={t('orders.title')}
      filter={{ customerId }}
      whenEmpty={t(
        isAdmin ? 'orders.customerHasNone' : 'orders.customerHasNoneOfMine',
      )}
    />
  );
}
