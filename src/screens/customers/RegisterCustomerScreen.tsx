import { Page } from '@components';
import type { ReactNode } from 'react';

export function RegisterCustomerScreen(): ReactNode {
  return <Page title="RegisterCustomer">{null}</Page>;
}
