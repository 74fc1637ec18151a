import type { Routes } from './types';

export type PickedCustomer = { customerId: string; motorcycleId?: string };

/**
 * Where to go once a customer has been found, scanned or registered. That
 * screen gets the `PickedCustomer` on top of these params.
 */
export interface AfterPicking {
  screen: keyof Routes;
  params?: object;
}
