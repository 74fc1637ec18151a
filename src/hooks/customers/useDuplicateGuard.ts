import type { CustomerMotorcycleRef, IdentityDocument } from '@guaya/domain';
import { ApiError } from '@services/ApiError';
import { useKnownCustomers } from './useCustomerBook';

/** Each check throws when a record other than `id` has the document or plate. */
interface DuplicateGuard {
  checkDocument(customer: IdentityDocument & { id: string }): void;
  checkPlate(motorcycle: {
    id?: string;
    plate: string;
    takesOver?: CustomerMotorcycleRef | null;
  }): void;
}

/**
 * Refuses what the phone knows to be a duplicate. Offline, the server's
 * own refusal would come after the customer had left.
 */
export function useDuplicateGuard(): DuplicateGuard {
  const holders = useKnownCustomers();
  return {
    checkDocument(customer) {
      const holder = holders.byDocument(customer);
      if (holder && holder.id !== customer.id) {
        const details = { name: holder.name };
        throw new ApiError({ code: 'documentTaken', details });
      }
    },
    checkPlate({ id, plate, takesOver }) {
      const held = holders.byPlate(plate);
      if (held && held.motorcycle.id !== (takesOver?.motorcycleId ?? id)) {
        const details = { plate, name: held.customer.name };
        throw new ApiError({ code: 'plateInBook', details });
      }
    },
  };
}
