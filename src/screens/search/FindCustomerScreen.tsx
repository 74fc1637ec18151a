import { Page } from '@components';
import type { ReactNode } from 'react';

export function FindCustomerScreen(): ReactNode {
  return <Page title="FindCustomer">{null}</Page>;
}
