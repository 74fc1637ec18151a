import {
  Banner,
  PagedList,
  ServerSearchBox,
  TitledPage,
  Toolbar,
} from '@components';
import { bogotaDay, formatPesos, type Dashboard } from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { useDashboard } from '@hooks/dashboard/useDashboard';
import type { Read } from '@hooks/data/useRead';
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
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FoundOrders } from './FoundOrders';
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

function OrdersInView({
  view,
  figures,
}: {
  view: OrderView;
  figures: Read<Dashboard>;
}): ReactNode {
  const { t } = useTranslation();
  const orders = useOrders(filterOf(view));
  const startOrder = useStartOrder();
  const income = incomeIn(view, figures.data);

  const noneOpen = {
    title: t('orders.noneOpen'),
    body: t(startOrder ? 'orders.howToStart' : 'orders.noneAssigned'),
    action: startOrder,
  };
  const noneHere = { title: t('orders.noneHere'), body: t('orders.tryOthers') };

  return (
    <PagedList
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
  );
}

export function OrdersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Orders'>>();
  const { params } = useRoute<RouteProp<TabRoutes, 'Orders'>>();
  const view = params?.view ?? 'open';
  const isAdmin = useUser().role === 'admin';
  const figures = useDashboard();
  const startOrder = useStartOrder();
  const [q, setQ] = useState('');
  const [searchBoxKey, setSearchBoxKey] = useState(0);

  // A search left from earlier must not hide the list that a tile on Home asks for.
  useEffect(() => {
    setQ('');
    setSearchBoxKey(key => key + 1);
  }, [params]);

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
      <Toolbar>
        <ServerSearchBox
          key={searchBoxKey}
          placeholder={t('orders.search')}
          onSearch={setQ}
        />
        {q === '' && (
          <OrderFilters
            view={view}
            figures={figures.data}
            onChange={chosen => navigation.setParams({ view: chosen })}
          />
        )}
      </Toolbar>
      {q === '' ? (
        <OrdersInView key={view} view={view} figures={figures} />
      ) : (
        <FoundOrders q={q} />
      )}
    </TitledPage>
  );
}
