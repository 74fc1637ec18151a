import { Page } from '@components';
import type { ReactNode } from 'react';

export function WorkshopProfileScreen(): ReactNode {
  return <Page title="WorkshopProfile">{null}</Page>;
}
