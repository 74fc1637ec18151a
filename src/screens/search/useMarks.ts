import {
  differencesFor,
  marksFor,
  type CustomerDifferences,
} from '@guaya/domain';
import type { Candidate } from '@hooks/search/useCustomerSearch';
import type { PickedCustomer } from '@navigation/types';
import { useMemo } from 'react';

interface Marks {
  marks: CustomerDifferences;
  /** Names the motorcycle too when the query singled one out. */
  picked: PickedCustomer;
}

export function useMarks(
  { customer, isSimilar }: Candidate,
  query: string,
): Marks {
  return useMemo(() => {
    const marks = isSimilar
      ? differencesFor(customer, query)
      : { ...marksFor(customer, query), lacking: [] };
    const [motorcycleId, ...others] = marks.motorcycleIds;
    return {
      marks,
      picked: {
        customerId: customer.id,
        ...(motorcycleId && others.length === 0 && { motorcycleId }),
      },
    };
  }, [customer, isSimilar, query]);
}
