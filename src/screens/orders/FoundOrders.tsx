import { Banner, PagedList } from '@components';
import { useIsOnline } from '@hooks/common/useIsOnline';
import { useOrderSearch } from '@hooks/orders/useOrders';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderCard } from './OrderCard';

export function FoundOrders({ q }: { q: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <PagedList
      read={useOrderSearch(q)}
      subject={q}
      header={!isOnline && <Banner message={t('orders.searchedOffline')} />}
      renderItem={order => <OrderCard order={order} />}
      empty={{
        icon: Search,
        title: t('orders.noneFound'),
        body: t('orders.howToSearch'),
      }}
    />
  );
}
