import { Page } from '@components';
import type { ReactNode } from 'react';

export function CustomerBookScreen(): ReactNode {
  return <Page title="CustomerBook">{null}</Page>;
}
