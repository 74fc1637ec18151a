import type {
  CustomerMotorcycle,
  CustomerMotorcycleEdit,
  FleetPlace,
  HeldMotorcycle,
  NewCustomerMotorcycle,
} from '@guaya/domain';
import { expectedMotorcycle } from '@runtime/book/unsent';
import { fleetCalls } from '@services/customers.service';
import { Failure } from '@services/failure';
import type { Draft } from '@store/outbox.slice';
import { useCustomer } from './customers';
import { useDuplicateGuard } from './duplicateGuard';
import type { Read } from './reads';
import { useSave, useSend, type SaveForm } from './writes';

export function useHeldMotorcycle(place: FleetPlace): Read<HeldMotorcycle> {
  const read = useCustomer(place.customerId);
  const customer = read.data;
  const motorcycle = customer?.motorcycles.find(
    ({ id }) => id === place.motorcycleId,
  );
  if (customer && motorcycle) {
    return { ...read, data: { customer, motorcycle } };
  }
  const error = customer ? new Failure({ code: 'notFound' }) : read.error;
  return { ...read, data: undefined, error };
}

export function useAddToFleet(
  customerId: string,
): (
  motorcycle: NewCustomerMotorcycle,
  draft: Draft,
) => Promise<CustomerMotorcycle> {
  const save = useSave();
  const guard = useDuplicateGuard();
  return async (motorcycle, draft) => {
    guard.checkPlate(motorcycle);
    const answer = await save({
      kind: 'motorcycle',
      title: motorcycle.plate,
      call: fleetCalls.add(customerId, motorcycle),
      draft,
    });
    return answer ?? expectedMotorcycle(motorcycle);
  };
}

export function useEditInFleet(
  place: FleetPlace,
): SaveForm<CustomerMotorcycleEdit, CustomerMotorcycle> {
  const save = useSave();
  const guard = useDuplicateGuard();
  return async (edit, draft) => {
    guard.checkPlate({ ...edit, id: place.motorcycleId });
    return save({
      kind: 'motorcycle',
      title: edit.plate,
      call: fleetCalls.edit(place, edit),
      draft,
    });
  };
}

export function useTransfer(
  place: FleetPlace,
): (buyerId: string) => Promise<CustomerMotorcycle> {
  const send = useSend();
  return buyerId => send(fleetCalls.transfer(place, buyerId));
}

export function useRemoveFromFleet(place: FleetPlace): () => Promise<void> {
  const send = useSend();
  return () => send(fleetCalls.remove(place));
}
