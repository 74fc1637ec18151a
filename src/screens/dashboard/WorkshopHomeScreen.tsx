import { Page } from '@components';
import type { ReactNode } from 'react';

export function WorkshopHomeScreen(): ReactNode {
  return <Page title="WorkshopHome">{null}</Page>;
}
