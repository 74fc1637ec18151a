import { Page } from '@components';
import type { ReactNode } from 'react';

export function AdvisorScreen(): ReactNode {
  return <Page title="Advisor">{null}</Page>;
}
