import { Page } from '@components';
import type { ReactNode } from 'react';

export function MotorcycleTagScreen(): ReactNode {
  return <Page title="MotorcycleTag">{null}</Page>;
}
