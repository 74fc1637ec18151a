import { Page } from '@components';
import type { ReactNode } from 'react';

export function CloseAccountScreen(): ReactNode {
  return <Page title="CloseAccount">{null}</Page>;
}
