import { Page } from '@components';
import type { ReactNode } from 'react';

export function OrderScreen(): ReactNode {
  return <Page title="Order">{null}</Page>;
}
