import { Page } from '@components';
import type { ReactNode } from 'react';

export function CustomerProfileScreen(): ReactNode {
  return <Page title="CustomerProfile">{null}</Page>;
}
