import { NewOrderScreen } from '@screens/orders/NewOrderScreen';
import { OrderScreen } from '@screens/orders/OrderScreen';
import type { PickedCustomer } from '../picking';
import type { ScreenEntry } from '../types';

export type OrdersParams = { filter: 'open' };

export type OrdersRoutes = {
  Order: { orderId: string };
  NewOrder: PickedCustomer & { appointmentId?: string; complaint?: string };
};

export const ordersScreens: ScreenEntry[] = [
  { name: 'Order', component: OrderScreen, access: 'staff' },
  {
    name: 'NewOrder',
    component: NewOrderScreen,
    access: 'canCreateOrders',
    isForm: true,
  },
];
