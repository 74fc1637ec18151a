import { inBogota } from '../common';
import { isIncomplete, type Customer } from '../customers';

export const CUSTOMER_FILTERS = [
  'inShop',
  'lastMonth',
  'lapsed',
  'incomplete',
] as const;
export type CustomerFilter = (typeof CUSTOMER_FILTERS)[number];

export type CustomerTest = (customer: Customer) => boolean;

const MONTHS_TO_LAPSE = 6;

function monthsBefore(now: Date, months: number): string {
  return inBogota(now).subtract(months, 'months').startOf('day').toISOString();
}

export function testOfFilter(filter: CustomerFilter, now: Date): CustomerTest {
  switch (filter) {
    case 'inShop':
      return ({ motorcycles }) =>
        motorcycles.some(({ orderStatus }) => orderStatus);
    case 'lastMonth': {
      const since = monthsBefore(now, 1);
      return ({ lastVisitAt }) => lastVisitAt !== null && lastVisitAt >= since;
    }
    case 'lapsed': {
      const since = monthsBefore(now, MONTHS_TO_LAPSE);
      return ({ lastVisitAt, createdAt }) => (lastVisitAt ?? createdAt) < since;
    }
    case 'incomplete':
      return isIncomplete;
  }
}
