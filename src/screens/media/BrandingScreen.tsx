import { Page } from '@components';
import type { ReactNode } from 'react';

export function BrandingScreen(): ReactNode {
  return <Page title="Branding">{null}</Page>;
}
