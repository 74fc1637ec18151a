import { Page } from '@components';
import type { ReactNode } from 'react';

export function MoreScreen(): ReactNode {
  return <Page title="More">{null}</Page>;
}
