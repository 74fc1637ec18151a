import { Page } from '@components';
import type { ReactNode } from 'react';

export function EnterLinkCodeScreen(): ReactNode {
  return <Page title="EnterLinkCode">{null}</Page>;
}
