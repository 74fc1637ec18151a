import type {
  Customer,
  CustomerConsent,
  CustomerEdit,
  CustomerMerge,
  CustomerMotorcycle,
  CustomerMotorcycleEdit,
  CustomerRegistration,
  FleetPlace,
  LinkCode,
  LinkedWorkshop,
  ItemsPage,
  NewCustomerMotorcycle,
  RedeemedLinkCode,
} from '@guaya/domain';
import { get, post, put, remove, type Call } from './calls';

const FLEET_PATH = /^\/customers\/([^/]+)\/motorcycles$/;

function fleetPath(customerId: string): string {
  return `/customers/${customerId}/motorcycles`;
}

function pathTo({ customerId, motorcycleId }: FleetPlace): string {
  return `${fleetPath(customerId)}/${motorcycleId}`;
}

export const customerCalls = {
  register: (customer: CustomerRegistration): Call<Customer> =>
    post('/customers', customer),
  one: (id: string): Call<Customer> => get(`/customers/${id}`),
  consent: (id: string): Call<CustomerConsent> =>
    get(`/customers/${id}/consent`),
  edit: (id: string, edit: CustomerEdit): Call<Customer> =>
    put(`/customers/${id}`, edit),
  merge: (id: string, merge: CustomerMerge): Call<Customer> =>
    post(`/customers/${id}/merge`, merge),
  erase: (id: string): Call<void> => remove(`/customers/${id}`),
};

export const fleetCalls = {
  add: (
    customerId: string,
    motorcycle: NewCustomerMotorcycle,
  ): Call<CustomerMotorcycle> => post(fleetPath(customerId), motorcycle),
  edit: (
    place: FleetPlace,
    edit: CustomerMotorcycleEdit,
  ): Call<CustomerMotorcycle> => put(pathTo(place), edit),
  transfer: (
    place: FleetPlace,
    toCustomerId: string,
  ): Call<CustomerMotorcycle> =>
    post(`${pathTo(place)}/transfer`, { toCustomerId }),
  remove: (place: FleetPlace): Call<void> => remove(pathTo(place)),
};

/** Reads back a call of `customerCalls.register` that waits in the outbox. */
export function registrationIn(call: Call): CustomerRegistration | undefined {
  return call.path === '/customers'
    ? (call.body as CustomerRegistration)
    : undefined;
}

/** Likewise for `fleetCalls.add`. */
export function additionIn(
  call: Call,
): { customerId: string; motorcycle: NewCustomerMotorcycle } | undefined {
  const customerId = FLEET_PATH.exec(call.path)?.[1];
  return customerId
    ? { customerId, motorcycle: call.body as NewCustomerMotorcycle }
    : undefined;
}

export const linkCalls = {
  issueCode: (ownerMotorcycleId: string): Call<LinkCode> =>
    post(`/motorcycles/${ownerMotorcycleId}/link-code`),
  workshops: (ownerMotorcycleId: string): Call<ItemsPage<LinkedWorkshop>> =>
    get(`/motorcycles/${ownerMotorcycleId}/workshops`, { limit: 100 }),
  unlinkWorkshop: (ownerMotorcycleId: string, workshopId: string): Call<void> =>
    remove(`/motorcycles/${ownerMotorcycleId}/workshops/${workshopId}`),
  redeem: (code: string): Call<RedeemedLinkCode> =>
    post('/link-codes/redeem', { code }),
  link: (place: FleetPlace, claimId: string): Call<CustomerMotorcycle> =>
    post(`${pathTo(place)}/link`, { claimId }),
  unlink: (place: FleetPlace): Call<void> => remove(`${pathTo(place)}/link`),
};
