import { Page } from '@components';
import type { ReactNode } from 'react';

export function OrdersScreen(): ReactNode {
  return <Page title="Orders">{null}</Page>;
}
