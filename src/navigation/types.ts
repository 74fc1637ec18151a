import type { Access } from '@guaya/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { AccountsRoutes } from './areas/accounts';
import type { AppointmentsRoutes, AgendaParams } from './areas/appointments';
import type { CustomersRoutes } from './areas/customers';
import type { DirectoryRoutes } from './areas/directory';
import type { InquiriesRoutes } from './areas/inquiries';
import type { InventoryRoutes } from './areas/inventory';
import type { MediaRoutes } from './areas/media';
import type { MotorcyclesRoutes } from './areas/motorcycles';
import type { OrdersRoutes, OrdersParams } from './areas/orders';
import type { OutboxRoutes } from './areas/outbox';
import type { ProfileRoutes } from './areas/profile';
import type { SafetyRoutes } from './areas/safety';
import type { SearchRoutes } from './areas/search';
import type { TeamRoutes } from './areas/team';
import type { WorkshopsRoutes } from './areas/workshops';

export type TabRoutes = {
  Garage: undefined;
  Directory: undefined;
  MyAppointments: undefined;
  Advisor: undefined;
  WorkshopHome: undefined;
  CustomerBook: undefined;
  Agenda: AgendaParams | undefined;
  Orders: OrdersParams | undefined;
  Inventory: InventoryRoutes['Inventory'];
  More: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  WorkshopSetUp: undefined;
} & AccountsRoutes &
  AppointmentsRoutes &
  CustomersRoutes &
  DirectoryRoutes &
  InquiriesRoutes &
  InventoryRoutes &
  MediaRoutes &
  MotorcyclesRoutes &
  OrdersRoutes &
  OutboxRoutes &
  ProfileRoutes &
  SafetyRoutes &
  SearchRoutes &
  TeamRoutes &
  WorkshopsRoutes;

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export type ScreenEntry = {
  [Name in keyof Routes]: {
    name: Name;
    component(props: RouteProps<Name>): ReactNode;
    access: Access | Access[] | 'signedOut';
    /** A form slides up. */
    isForm?: boolean;
  };
}[keyof Routes];

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
