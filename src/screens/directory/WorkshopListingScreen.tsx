import { Page } from '@components';
import type { ReactNode } from 'react';

export function WorkshopListingScreen(): ReactNode {
  return <Page title="WorkshopListing">{null}</Page>;
}
