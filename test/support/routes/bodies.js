import * as the from './records';

export const bike = {
  plate: 'ABC12D',
  brand: 'AKT',
  model: 'NKD 125',
  year: 2020,
};

export const person = { name: 'Ana Gil', phone: '3205550101', consent: true };

export const item = {
  sku: 'B-1',
  name: 'Bujía',
  qty: 4,
  minQty: 1,
  cost: 8_000,
  price: 12_000,
};

export const picked = async id => ({
  customerId: await id(the.customer),
  motorcycleId: await id(the.fleetMotorcycle),
});

export const toWorkshop = async id => ({
  workshopId: await id(the.workshop),
  motorcycleId: await id(the.motorcycle),
});
