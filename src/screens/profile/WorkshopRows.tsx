import { ItemRow, RowGroup } from '@components';
import { isAdmitted } from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Package from 'lucide-react-native/icons/package';
import PenLine from 'lucide-react-native/icons/pen-line';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const ROWS = [
  { screen: 'Inventory', icon: Package, access: 'staff' },
  { screen: 'Team', icon: Users, access: 'admin' },
  { screen: 'WorkshopProfile', icon: Store, access: 'admin' },
  { screen: 'BookingRules', icon: CalendarCheck, access: 'admin' },
  { screen: 'ClosedDates', icon: CalendarOff, access: 'admin' },
  { screen: 'Branding', icon: PenLine, access: 'admin' },
  {
    screen: 'SavedReplies',
    icon: MessageSquareText,
    access: 'canManageAppointments',
  },
  { screen: 'BlockedOwners', icon: Ban, access: 'canManageAppointments' },
] as const;

export function WorkshopRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const rows = ROWS.filter(({ access }) => isAdmitted(user, access));
  return (
    <RowGroup>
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
