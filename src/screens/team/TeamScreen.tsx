import { Page } from '@components';
import type { ReactNode } from 'react';

export function TeamScreen(): ReactNode {
  return <Page title="Team">{null}</Page>;
}
