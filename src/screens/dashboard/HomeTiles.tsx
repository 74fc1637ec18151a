import { formatNumber, formatPesos, type Dashboard } from '@guaya/domain';
import { useCustomerBook } from '@hooks/customers/useCustomerBook';
import type { TabRoutes } from '@navigation/types';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Package from 'lucide-react-native/icons/package';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HomeTile, TilePair } from './HomeTile';

const SMALLEST_LONG_SUM = 10_000_000;

function IncomeTiles({ incomeToday, incomeThisMonth }: Dashboard): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation<NavigationProp<TabRoutes>>();
  if (incomeToday === undefined || incomeThisMonth === undefined) {
    return null;
  }
  const isLong = incomeThisMonth >= SMALLEST_LONG_SUM;
  return (
    <TilePair>
      <HomeTile
        icon={Banknote}
        tone="success"
        label={t('dashboard.incomeToday')}
        figure={formatPesos(incomeToday)}
        isLong={isLong}
        onPress={() => navigate('Orders', { view: 'today' })}
      />
      <HomeTile
        icon={ChartColumn}
        tone="success"
        label={t('dashboard.incomeThisMonth')}
        figure={formatPesos(incomeThisMonth)}
        isLong={isLong}
        onPress={() => navigate('Orders', { view: 'thisMonth' })}
      />
    </TilePair>
  );
}

function WorkTiles({ openOrders, criticalStock }: Dashboard): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation<NavigationProp<TabRoutes>>();
  return (
    <TilePair>
      <HomeTile
        icon={ClipboardList}
        label={t('dashboard.openOrders')}
        figure={formatNumber(openOrders)}
        onPress={() => navigate('Orders', { view: 'open' })}
      />
      <HomeTile
        icon={Package}
        tone={criticalStock > 0 ? 'danger' : 'neutral'}
        label={t('dashboard.criticalStock')}
        figure={formatNumber(criticalStock)}
        onPress={() => navigate('Inventory', { onlyLow: true })}
      />
    </TilePair>
  );
}

function CounterTiles({ appointmentsToday }: Dashboard): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation<NavigationProp<TabRoutes>>();
  const book = useCustomerBook();
  if (appointmentsToday === undefined) {
    return null;
  }
  return (
    <TilePair>
      <HomeTile
        icon={CalendarDays}
        tone="attention"
        label={t('dashboard.appointmentsToday')}
        figure={formatNumber(appointmentsToday)}
        onPress={() => navigate('Agenda', { view: 'day' })}
      />
      <HomeTile
        icon={Users}
        label={t('dashboard.customers')}
        figure={book ? formatNumber(book.size) : '–'}
        onPress={() => navigate('CustomerBook')}
      />
    </TilePair>
  );
}

/** A tile for each figure that this user may see. Each opens its list. */
export function HomeTiles({ figures }: { figures: Dashboard }): ReactNode {
  return (
    <>
      <IncomeTiles {...figures} />
      <WorkTiles {...figures} />
      <CounterTiles {...figures} />
    </>
  );
}
