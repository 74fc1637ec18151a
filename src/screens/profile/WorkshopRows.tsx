import { ItemRow, RowGroup } from '@components';
import { useUser } from '@hooks/account/useUser';
import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Package from 'lucide-react-native/icons/package';
import PenLine from 'lucide-react-native/icons/pen-line';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const ROWS = [
  { screen: 'Inventory', icon: Package },
  { screen: 'Team', icon: Users },
  { screen: 'WorkshopProfile', icon: Store },
  { screen: 'ClosedDates', icon: CalendarOff },
  { screen: 'Branding', icon: PenLine },
] as const;

export function WorkshopRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useUser().role === 'admin';
  const rows = ROWS.filter(({ screen }) => isAdmin || screen === 'Inventory');
  return (
    <RowGroup>
      {' '}
      {rows.map(({ screen, icon }) => (
        <ItemRow
          key={screen}
          icon={icon}
          tone="attention"
          title={t(`profile.rows.${screen}.title`)}
          caption={t(`profile.rows.${screen}.caption`)}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </RowGroup>
  );
}
