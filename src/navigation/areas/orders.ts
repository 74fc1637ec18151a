import { EditOrderScreen } from '@screens/orders/EditOrderScreen';
import { NewOrderScreen } from '@screens/orders/NewOrderScreen';
import { OrderScreen } from '@screens/orders/OrderScreen';
import type { ScreenEntry } from '../types';

export const ordersScreens: ScreenEntry[] = [
  { name: 'Order', component: OrderScreen, access: 'staff' },
  {
    name: 'EditOrder',
    component: EditOrderScreen,
    access: 'staff',
    isForm: true,
  },
  {
    name: 'NewOrder',
    component: NewOrderScreen,
    access: 'canCreateOrders',
    isForm: true,
  },
];
