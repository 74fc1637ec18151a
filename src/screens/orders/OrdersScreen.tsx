import { Banner, PagedList, TitledPage } from '@components';
import { bogotaDay, formatPesos, type Dashboard } from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { useDashboard } from '@hooks/dashboard/useDashboard';
import { useOrders } from '@hooks/orders/useOrders';
import type { TabRoutes } from '@navigation/types';
import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderCard } from './OrderCard';
import { OrderFilters } from './OrderFilters';
import { filterOf, type OrderView } from './orderViews';
import { useStartOrder } from './useStartOrder';

function incomeIn(view: OrderView, figures?: Dashboard): number | undefined {
  if (figures?.day !== bogotaDay(new Date())) {
    return undefined;
  }
  const incomes: Partial<Record<OrderView, number>> = {
    today: figures.incomeToday,
    thisMonth: figures.incomeThisMonth,
  };
  return incomes[view];
}

export function OrdersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Orders'>>();
  const { params } = useRoute<RouteProp<TabRoutes, 'Orders'>>();
  const view = params?.view ?? 'open';
  const isAdmin = useUser().role === 'admin';
  const orders = useOrders(filterOf(view));
  const figures = useDashboard();
  const startOrder = useStartOrder();
  const income = incomeIn(view, figures.data);

  const noneOpen = {
    title: t('orders.noneOpen'),
    body: t(startOrder ? 'orders.howToStart' : 'orders.noneAssigned'),
    action: startOrder,
  };
  const noneHere = { title: t('orders.noneHere'), body: t('orders.tryOthers') };

  return (
    <TitledPage
      title={t(isAdmin ? 'orders.title' : 'orders.mine')}
      subtitle={
        figures.data &&
        t(isAdmin ? 'orders.inService' : 'orders.inMyCare', {
          count: figures.data.openOrders,
        })
      }
      add={startOrder}
    >
      <OrderFilters
        view={view}
        figures={figures.data}
        onChange={chosen => navigation.setParams({ view: chosen })}
      />
      <PagedList
        key={view}
        read={{
          ...orders,
          refetch: () => Promise.all([orders.refetch(), figures.refetch()]),
        }}
        header={
          income !== undefined && (
            <Banner
              tone="success"
              icon={Banknote}
              message={t('orders.income', { pesos: formatPesos(income) })}
            />
          )
        }
        renderItem={order => <OrderCard order={order} />}
        empty={{
          icon: ClipboardList,
          ...(view === 'open' ? noneOpen : noneHere),
        }}
      />
    </TitledPage>
  );
}
