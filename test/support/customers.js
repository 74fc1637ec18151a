import { newCustomer } from './builders';

/** A second customer, who has no motorcycle. */
export function newLuz(staff, fields) {
  return newCustomer(staff, {
    name: 'Luz Peña',
    phone: '300 555 0111',
    motorcycles: [],
    ...fields,
  });
}

/** Names a customer's first motorcycle. */
export function motorcycleRefOf(customer) {
  return { customerId: customer.id, motorcycleId: customer.motorcycles[0].id };
}

export function motorcyclePath(customer) {
  return `/customers/${customer.id}/motorcycles/${customer.motorcycles[0].id}`;
}

export async function newLinkCode(owner, motorcycle) {
  return (await owner.post(`/motorcycles/${motorcycle.id}/link-code`)).code;
}

/** Links a customer's first motorcycle to the owner's, as at the counter. */
export async function linkByCode(staff, customer, owner, motorcycle) {
  const code = await newLinkCode(owner, motorcycle);
  const { claim } = await staff.post('/link-codes/redeem', { code });
  return staff.post(`${motorcyclePath(customer)}/link`, { claimId: claim.id });
}
