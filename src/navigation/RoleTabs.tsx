import { BottomTabs } from '@components';
import type { User } from '@guaya/domain';
import { useUser } from '@hooks/account/useUser';
import { useWaiting } from '@hooks/notices/useNotices';
import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { AdvisorScreen } from '@screens/advisor/AdvisorScreen';
import { AgendaScreen } from '@screens/appointments/AgendaScreen';
import { MyAppointmentsScreen } from '@screens/appointments/MyAppointmentsScreen';
import { WorkshopHomeScreen } from '@screens/dashboard/WorkshopHomeScreen';
import { DirectoryScreen } from '@screens/directory/DirectoryScreen';
import { InventoryScreen } from '@screens/inventory/InventoryScreen';
import { GarageScreen } from '@screens/motorcycles/GarageScreen';
import { OrdersScreen } from '@screens/orders/OrdersScreen';
import { MoreScreen } from '@screens/profile/MoreScreen';
import { CustomerBookScreen } from '@screens/search/CustomerBookScreen';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Package from 'lucide-react-native/icons/package';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TabRoutes } from './types';

type TabName = keyof TabRoutes;

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS: Record<
  TabName,
  { component(): ReactNode; icon: LucideIcon; isCounted?: boolean }
> = {
  Garage: { component: GarageScreen, icon: Motorbike },
  Directory: { component: DirectoryScreen, icon: Wrench },
  MyAppointments: {
    component: MyAppointmentsScreen,
    icon: CalendarDays,
    isCounted: true,
  },
  Advisor: { component: AdvisorScreen, icon: Sparkles },
  WorkshopHome: { component: WorkshopHomeScreen, icon: House },
  CustomerBook: { component: CustomerBookScreen, icon: Users },
  Agenda: { component: AgendaScreen, icon: CalendarDays, isCounted: true },
  Orders: { component: OrdersScreen, icon: ClipboardList },
  Inventory: { component: InventoryScreen, icon: Package },
  More: { component: MoreScreen, icon: Menu },
};

/** Five at most, so whoever has the agenda opens the inventory from the menu. */
function tabsFor(user: User): TabName[] {
  if (user.role === 'owner') {
    return ['Garage', 'Directory', 'MyAppointments', 'Advisor', 'More'];
  }
  if (user.permissions.canManageAppointments) {
    return ['WorkshopHome', 'CustomerBook', 'Agenda', 'Orders', 'More'];
  }
  return user.permissions.canCreateOrders
    ? ['WorkshopHome', 'CustomerBook', 'Orders', 'Inventory', 'More']
    : ['WorkshopHome', 'Orders', 'Inventory', 'More'];
}

function drawBar(props: BottomTabBarProps): ReactNode {
  return <BottomTabs {...props} />;
}

function drawIcon(Glyph: LucideIcon): BottomTabNavigationOptions['tabBarIcon'] {
  return ({ color, size }) => <Glyph color={color} size={size} />;
}

export function RoleTabs(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const { appointments, inquiries } = useWaiting();
  return (
    <Tab.Navigator tabBar={drawBar} screenOptions={{ headerShown: false }}>
      {tabsFor(user).map(name => (
        <Tab.Screen
          key={name}
          name={name}
          component={TABS[name].component}
          options={{
            title: t(`tabs.${name}`),
            tabBarIcon: drawIcon(TABS[name].icon),
            tabBarBadge: TABS[name].isCounted
              ? appointments + inquiries
              : undefined,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
