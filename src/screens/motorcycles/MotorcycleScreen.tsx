import { Page } from '@components';
import type { ReactNode } from 'react';

export function MotorcycleScreen(): ReactNode {
  return <Page title="Motorcycle">{null}</Page>;
}
