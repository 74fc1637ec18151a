import { EditOrderScreen } from '@screens/orders/EditOrderScreen';
import { NewOrderScreen } from '@screens/orders/NewOrderScreen';
import { OrderScreen } from '@screens/orders/OrderScreen';
import type { OrderView } from '@screens/orders/orderViews';
import type { PickedCustomer } from '../picking';
import type { ScreenEntry } from '../types';

export type OrdersParams = { view: OrderView };

export type OrdersRoutes = {
  Order: { orderId: string };
  EditOrder: { orderId: string };
  NewOrder: PickedCustomer & { appointmentId?: string; complaint?: string };
};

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
