import type { FleetPlace, HeldMotorcycle } from '@guaya/domain';
import { fleetCalls } from '@services/customers.service';
import { Failure } from '@services/failure';
import { useCustomer } from './customers';
import type { Read } from './reads';
import { useSend } from './writes';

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

export function useTransfer(
  place: FleetPlace,
): (buyerId: string) => Promise<void> {
  const send = useSend();
  return buyerId => send(fleetCalls.transfer(place, buyerId));
}

export function useRemoveFromFleet(place: FleetPlace): () => Promise<void> {
  const send = useSend();
  return () => send(fleetCalls.remove(place));
}
