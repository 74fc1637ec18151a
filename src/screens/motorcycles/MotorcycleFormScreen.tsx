import { Page } from '@components';
import type { ReactNode } from 'react';

export function MotorcycleFormScreen(): ReactNode {
  return <Page title="MotorcycleForm">{null}</Page>;
}
