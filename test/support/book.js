import { CustomerIndex } from '@guaya/domain';
import { randomUUID } from 'node:crypto';

/** A customer as the server would answer with them, for tests that need no server. */
export function customerRecord(name, { plates = [], ...fields } = {}) {
  return {
    id: randomUUID(),
    name,
    phone: '+573208887766',
    otherPhones: [],
    documentType: fields.nationalId ? 'CC' : null,
    nationalId: null,
    motorcycles: plates.map(plate => ({ id: `id of ${plate}`, plate })),
    lastVisitAt: null,
    appointmentTimes: [],
    createdAt: '2026-01-01T12:00:00.000Z',
    ...fields,
  };
}

export const JOSE = customerRecord('José Andrés Muñoz Peña', {
  phone: '+573105550142',
  nationalId: '1020304050',
  plates: ['KDT40F'],
});

/** Takes records, or bare names. */
export function indexOf(...customers) {
  const index = new CustomerIndex();
  for (const customer of customers) {
    index.put(
      typeof customer === 'string' ? customerRecord(customer) : customer,
    );
  }
  return index;
}

export function namesFound(index, query) {
  return index.search(query, 20).map(({ customer }) => customer.name);
}

export function namesSimilar(index, query) {
  return index
    .answer(query, { limit: 20 })
    .similar.map(({ customer }) => customer.name);
}

export function motorcycleRecord(plate, brand, model, color = null) {
  return {
    id: `id of ${plate}`,
    plate,
    brand,
    model,
    color,
    orderStatus: null,
  };
}

export const WILMER = customerRecord('Wilmer Zapata', {
  phone: '+573125550199',
  nationalId: '1020304050',
  motorcycles: [motorcycleRecord('KDT40F', 'AKT', 'NKD 125', 'Roja')],
});

/** Marked text, with brackets around the mark. */
export function bracketed({ before, match, after }) {
  return match ? `${before}[${match}]${after}` : before + after;
}
