import { Page } from '@components';
import type { ReactNode } from 'react';

export function NewOrderScreen(): ReactNode {
  return <Page title="NewOrder">{null}</Page>;
}
