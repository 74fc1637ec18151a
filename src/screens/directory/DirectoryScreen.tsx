import { Page } from '@components';
import type { ReactNode } from 'react';

export function DirectoryScreen(): ReactNode {
  return <Page title="Directory">{null}</Page>;
}
