import { Page } from '@components';
import type { ReactNode } from 'react';

export function ScanTagScreen(): ReactNode {
  return <Page title="ScanTag">{null}</Page>;
}
