import { Page } from '@components';
import type { ReactNode } from 'react';

export function NewInquiryScreen(): ReactNode {
  return <Page title="NewInquiry">{null}</Page>;
}
