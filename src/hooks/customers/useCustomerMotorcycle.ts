import type {
  CustomerMotorcycleRef,
  MotorcycleWithCustomer,
} from '@guaya/domain';
import type { Read } from '@hooks/data/useRead';
import { useSend } from '@hooks/data/useSend';
import { ApiError } from '@services/ApiError';
import { customerMotorcycleCalls } from '@services/customers.service';
import { useCustomer } from './useCustomer';

export function useCustomerMotorcycle(
  motorcycleRef: CustomerMotorcycleRef,
): Read<MotorcycleWithCustomer> {
  const read = useCustomer(motorcycleRef.customerId);
  const customer = read.data;
  const motorcycle = customer?.motorcycles.find(
    ({ id }) => id === motorcycleRef.motorcycleId,
  );
  if (customer && motorcycle) {
    return { ...read, data: { customer, motorcycle } };
  }
  const error = customer ? new ApiError({ code: 'notFound' }) : read.error;
  return { ...read, data: undefined, error };
}

export function useTransfer(
  motorcycleRef: CustomerMotorcycleRef,
): (buyerId: string) => Promise<void> {
  const send = useSend();
  return buyerId =>
    send(customerMotorcycleCalls.transfer(motorcycleRef, buyerId));
}

export function useRemoveCustomerMotorcycle(
  motorcycleRef: CustomerMotorcycleRef,
): () => Promise<void> {
  const send = useSend();
  return () => send(customerMotorcycleCalls.remove(motorcycleRef));
}
