import { Page } from '@components';
import type { ReactNode } from 'react';

export function GuidesScreen(): ReactNode {
  return <Page title="Guides">{null}</Page>;
}
