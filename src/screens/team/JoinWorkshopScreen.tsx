import { Page } from '@components';
import type { ReactNode } from 'react';

export function JoinWorkshopScreen(): ReactNode {
  return <Page title="JoinWorkshop">{null}</Page>;
}
