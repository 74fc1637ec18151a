import { CustomerProfileScreen } from '@screens/customers/CustomerProfileScreen';
import { EnterLinkCodeScreen } from '@screens/customers/EnterLinkCodeScreen';
import { RegisterCustomerScreen } from '@screens/customers/RegisterCustomerScreen';
import { ShowLinkCodeScreen } from '@screens/customers/ShowLinkCodeScreen';
import type { AfterPicking, PickedCustomer } from '../picking';
import type { ScreenEntry } from '../types';

export type CustomersRoutes = {
  CustomerProfile: PickedCustomer;
  RegisterCustomer: { query?: string; next?: AfterPicking };
  EnterLinkCode: Partial<PickedCustomer>;
  ShowLinkCode: { motorcycleId: string };
};

export const customersScreens: ScreenEntry[] = [
  {
    name: 'CustomerProfile',
    component: CustomerProfileScreen,
    access: 'canCreateOrders',
  },
  {
    name: 'RegisterCustomer',
    component: RegisterCustomerScreen,
    access: 'canCreateOrders',
    isForm: true,
  },
  {
    name: 'EnterLinkCode',
    component: EnterLinkCodeScreen,
    access: 'canCreateOrders',
    isForm: true,
  },
  { name: 'ShowLinkCode', component: ShowLinkCodeScreen, access: 'owner' },
];
