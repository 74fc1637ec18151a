import { AddCustomerMotorcycleScreen } from '@screens/customers/AddCustomerMotorcycleScreen';
import { CustomerMotorcycleScreen } from '@screens/customers/CustomerMotorcycleScreen';
import { CustomerProfileScreen } from '@screens/customers/CustomerProfileScreen';
import { EditCustomerMotorcycleScreen } from '@screens/customers/EditCustomerMotorcycleScreen';
import { EditCustomerScreen } from '@screens/customers/EditCustomerScreen';
import { EnterLinkCodeScreen } from '@screens/customers/EnterLinkCodeScreen';
import { LinkedWorkshopsScreen } from '@screens/customers/LinkedWorkshopsScreen';
import { MergeCustomersScreen } from '@screens/customers/MergeCustomersScreen';
import { RegisterCustomerScreen } from '@screens/customers/RegisterCustomerScreen';
import { ShowLinkCodeScreen } from '@screens/customers/ShowLinkCodeScreen';
import { TransferMotorcycleScreen } from '@screens/customers/TransferMotorcycleScreen';
import { ScanForFormScreen } from '@screens/search/ScanForFormScreen';
import type { ScreenEntry } from '../types';

const page = { access: 'book' } as const;
const form = { ...page, isForm: true };

export const customersScreens: ScreenEntry[] = [
  { ...page, name: 'CustomerProfile', component: CustomerProfileScreen },
  { ...form, name: 'RegisterCustomer', component: RegisterCustomerScreen },
  { ...page, name: 'ScanForForm', component: ScanForFormScreen },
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
  {
    name: 'LinkedWorkshops',
    component: LinkedWorkshopsScreen,
    access: 'owner',
  },
  { name: 'ShowLinkCode', component: ShowLinkCodeScreen, access: 'owner' },
];
