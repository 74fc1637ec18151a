import { Page } from '@components';
import type { ReactNode } from 'react';

export function InventoryScreen(): ReactNode {
  return <Page title="Inventory">{null}</Page>;
}
