import { motorcycleAmong, type Customer } from '@guaya/domain';
import { useRuntime } from '@hooks/common/useRuntime';
import { useToast } from '@hooks/common/useToast';
import type { PickedCustomer } from '@navigation/types';
import {
  idOnceAdded,
  type AddedMotorcycle,
} from '@outbox/commands/customerMotorcycles';
import type { QueuedRegistration } from '@outbox/commands/customers';
import { CustomerMove } from '@outbox/customerMove';
import { useTranslation } from 'react-i18next';
import { useDuplicateGuard } from './useDuplicateGuard';

/** Saves what was typed for a new customer on the record of one who is in the book. */
export function useAddToCustomer(): (
  customer: Customer,
  typed: QueuedRegistration,
) => Promise<PickedCustomer> {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const showToast = useToast();
  const guard = useDuplicateGuard();

  return async (customer, typed) => {
    const idInTheirFleet = (motorcycle: AddedMotorcycle): string =>
      motorcycleAmong([customer], motorcycle)?.motorcycle.id ??
      idOnceAdded(motorcycle);

    guard.checkDocument({ ...typed, id: customer.id });
    for (const motorcycle of typed.motorcycles) {
      guard.checkPlate({ ...motorcycle, id: idInTheirFleet(motorcycle) });
    }
    const now = new Date().toISOString();
    for (const command of new CustomerMove(customer).registered(typed, now)) {
      const { outcome } = await outbox.save(command, customer.name, {
        isFormOpen: () => true,
      });
      if (outcome === 'waiting') {
        showToast(t('outbox.savedForLater'), 'attention');
      }
    }
    return {
      customerId: customer.id,
      motorcycleId: typed.motorcycles.map(idInTheirFleet)[0],
    };
  };
}
