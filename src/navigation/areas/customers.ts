import type { FleetPlace, LinkClaim } from '@guaya/domain';
import { AddCustomerMotorcycleScreen } from '@screens/customers/AddCustomerMotorcycleScreen';
import { CustomerMotorcycleScreen } from '@screens/customers/CustomerMotorcycleScreen';
import { CustomerProfileScreen } from '@screens/customers/CustomerProfileScreen';
import { EditCustomerMotorcycleScreen } from '@screens/customers/EditCustomerMotorcycleScreen';
import { EditCustomerScreen } from '@screens/customers/EditCustomerScreen';
import { EnterLinkCodeScreen } from '@screens/customers/EnterLinkCodeScreen';
import type { NewMotorcycleValues } from '@screens/customers/forms/values';
import { MergeCustomersScreen } from '@screens/customers/MergeCustomersScreen';
import { RegisterCustomerScreen } from '@screens/customers/RegisterCustomerScreen';
import { ShowLinkCodeScreen } from '@screens/customers/ShowLinkCodeScreen';
import { TransferMotorcycleScreen } from '@screens/customers/TransferMotorcycleScreen';
import type { AfterPicking, PickedCustomer } from '../picking';
import type { ScreenEntry } from '../types';

/** The search that found nobody, and where it was leading. */
type Registering = { query?: string; next?: AfterPicking };

export type CustomersRoutes = {
  CustomerProfile: PickedCustomer;
  RegisterCustomer: Registering & { claim?: LinkClaim };
  EditCustomer: { customerId: string };
  /** The picked customer is the duplicate. */
  MergeCustomers: PickedCustomer & { keptId: string };
  CustomerMotorcycle: FleetPlace;
  /** `typed` and `next` come from a registration whose customer was known. */
  AddCustomerMotorcycle: {
    customerId: string;
    typed?: NewMotorcycleValues;
    next?: AfterPicking;
  };
  EditCustomerMotorcycle: FleetPlace;
  /** The picked customer is the buyer. */
  TransferMotorcycle: PickedCustomer & { sold: FleetPlace };
  EnterLinkCode: Registering & Partial<PickedCustomer>;
  ShowLinkCode: { motorcycleId: string };
};

const page = { access: 'canCreateOrders' } as const;
const form = { ...page, isForm: true };

export const customersScreens: ScreenEntry[] = [
  { ...page, name: 'CustomerProfile', component: CustomerProfileScreen },
  { ...form, name: 'RegisterCustomer', component: RegisterCustomerScreen },
  { ...form, name: 'EditCustomer', component: EditCustomerScreen },
  { name: 'MergeCustomers', component: MergeCustomersScreen, access: 'admin' },
  { ...page, name: 'CustomerMotorcycle', component: CustomerMotorcycleScreen },
  {
    ...form,
    name: 'AddCustomerMotorcycle',
    component: AddCustomerMotorcycleScreen,
  },
  {
    ...form,
    name: 'EditCustomerMotorcycle',
    component: EditCustomerMotorcycleScreen,
  },
  { ...page, name: 'TransferMotorcycle', component: TransferMotorcycleScreen },
  { ...form, name: 'EnterLinkCode', component: EnterLinkCodeScreen },
  { name: 'ShowLinkCode', component: ShowLinkCodeScreen, access: 'owner' },
];
