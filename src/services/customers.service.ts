import type {
  Area,
  Customer,
  CustomerConsent,
  CustomerEdit,
  CustomerMerge,
  CustomerMotorcycle,
  CustomerMotorcycleEdit,
  CustomerMotorcycleRef,
  CustomerRegistration,
  ItemsPage,
  LinkCode,
  LinkedWorkshop,
  NewCustomerMotorcycle,
  NewLink,
  RedeemedLinkCode,
} from '@guaya/domain';
import {
  get,
  post,
  postOnce,
  put,
  remove,
  type ReadCall,
  type WriteCall,
} from './calls';

/** Orders and appointments repeat a customer's details. */
const WHEREVER_NAMED: Area[] = ['customers', 'orders', 'appointments'];
const AFTER_ERASING: Area[] = [...WHEREVER_NAMED, 'inquiries', 'dashboard'];

function fleetPath(customerId: string): string {
  return `/customers/${customerId}/motorcycles`;
}

function pathTo({ customerId, motorcycleId }: CustomerMotorcycleRef): string {
  return `${fleetPath(customerId)}/${motorcycleId}`;
}

export const customerCalls = {
  register: (customer: CustomerRegistration): WriteCall<Customer> =>
    post(['customers'], '/customers', customer),
  one: (id: string): ReadCall<Customer> => get('customers', `/customers/${id}`),
  consent: (id: string): ReadCall<CustomerConsent> =>
    get('customers', `/customers/${id}/consent`),
  edit: (id: string, edit: CustomerEdit): WriteCall<Customer> =>
    put(WHEREVER_NAMED, `/customers/${id}`, edit),
  merge: (id: string, merge: CustomerMerge): WriteCall<void> =>
    postOnce(WHEREVER_NAMED, `/customers/${id}/merge`, merge),
  erase: (id: string): WriteCall<void> =>
    remove(AFTER_ERASING, `/customers/${id}`),
};

export const customerMotorcycleCalls = {
  add: (
    customerId: string,
    motorcycle: NewCustomerMotorcycle,
  ): WriteCall<CustomerMotorcycle> =>
    post(['customers', 'orders'], fleetPath(customerId), motorcycle),
  edit: (
    motorcycleRef: CustomerMotorcycleRef,
    edit: CustomerMotorcycleEdit,
  ): WriteCall<CustomerMotorcycle> =>
    put(WHEREVER_NAMED, pathTo(motorcycleRef), edit),
  transfer: (
    motorcycleRef: CustomerMotorcycleRef,
    toCustomerId: string,
  ): WriteCall<void> =>
    postOnce(WHEREVER_NAMED, `${pathTo(motorcycleRef)}/transfer`, {
      toCustomerId,
    }),
  remove: (motorcycleRef: CustomerMotorcycleRef): WriteCall<void> =>
    remove(WHEREVER_NAMED, pathTo(motorcycleRef)),
};

export const linkCalls = {
  issueCode: (ownerMotorcycleId: string): WriteCall<LinkCode> =>
    post([], `/motorcycles/${ownerMotorcycleId}/link-code`),
  workshops: (ownerMotorcycleId: string): ReadCall<ItemsPage<LinkedWorkshop>> =>
    get('motorcycles', `/motorcycles/${ownerMotorcycleId}/workshops`, {
      limit: 100,
    }),
  unlinkWorkshop: (
    ownerMotorcycleId: string,
    workshopId: string,
  ): WriteCall<void> =>
    remove(
      ['motorcycles', 'inquiries'],
      `/motorcycles/${ownerMotorcycleId}/workshops/${workshopId}`,
    ),
  redeem: (code: string): WriteCall<RedeemedLinkCode> =>
    post([], '/link-codes/redeem', { code }),
  link: (
    motorcycleRef: CustomerMotorcycleRef,
    link: NewLink,
  ): WriteCall<void> =>
    postOnce(WHEREVER_NAMED, `${pathTo(motorcycleRef)}/link`, link),
  unlink: (motorcycleRef: CustomerMotorcycleRef): WriteCall<void> =>
    remove(WHEREVER_NAMED, `${pathTo(motorcycleRef)}/link`),
};
