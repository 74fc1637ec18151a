import { Page } from '@components';
import type { ReactNode } from 'react';

export function GarageScreen(): ReactNode {
  return <Page title="Garage">{null}</Page>;
}
