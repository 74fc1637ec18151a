import { Page } from '@components';
import type { ReactNode } from 'react';

export function ShowLinkCodeScreen(): ReactNode {
  return <Page title="ShowLinkCode">{null}</Page>;
}
