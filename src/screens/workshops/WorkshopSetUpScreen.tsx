import { Page } from '@components';
import type { ReactNode } from 'react';

export function WorkshopSetUpScreen(): ReactNode {
  return <Page title="WorkshopSetUp">{null}</Page>;
}
