import type { Customer } from '@guaya/domain';
import { customerCalls } from '@services/customers.service';
import { useRead, type Read } from './reads';

export function useCustomer(id: string): Read<Customer> {
  return useRead(customerCalls.one(id));
}
