import { Row } from '@components';
import { formatNumber, formatPesos, type Dashboard } from '@guaya/domain';
import type { TabRoutes } from '@navigation/types';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HomeTile } from './HomeTile';

/** A tile for each figure that the server gave this user. Each opens its list. */
export function HomeTiles({ figures }: { figures: Dashboard }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation<NavigationProp<TabRoutes>>();
  const { incomeToday, incomeThisMonth, appointmentsToday, criticalStock } =
    figures;
  return (
    <>
      <Row gap="cards" style={styles.pair}>
        <HomeTile
          icon={ClipboardList}
          label={t('dashboard.openOrders')}
          figure={formatNumber(figures.openOrders)}
          onPress={() => navigate('Orders', { view: 'open' })}
        />
        <HomeTile
          icon={Package}
          tone={criticalStock > 0 ? 'danger' : 'neutral'}
          label={t('dashboard.criticalStock')}
          figure={formatNumber(criticalStock)}
          onPress={() => navigate('Inventory', { onlyLow: true })}
        />
      </Row>
      {incomeToday !== undefined && (
        <HomeTile
          wide
          icon={Banknote}
          tone="success"
          label={t('dashboard.incomeToday')}
          figure={formatPesos(incomeToday)}
          onPress={() => navigate('Orders', { view: 'today' })}
        />
      )}
      {incomeThisMonth !== undefined && (
        <HomeTile
          wide
          icon={ChartColumn}
          tone="success"
          label={t('dashboard.incomeThisMonth')}
          figure={formatPesos(incomeThisMonth)}
          onPress={() => navigate('Orders', { view: 'thisMonth' })}
        />
      )}
      {appointmentsToday !== undefined && (
        <HomeTile
          wide
          icon={CalendarDays}
          tone="attention"
          label={t('dashboard.appointmentsToday')}
          figure={formatNumber(appointmentsToday)}
          onPress={() => navigate('Agenda', { view: 'day' })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'stretch' } });
