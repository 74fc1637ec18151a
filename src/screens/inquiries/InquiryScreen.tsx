import { Page } from '@components';
import type { ReactNode } from 'react';

export function InquiryScreen(): ReactNode {
  return <Page title="Inquiry">{null}</Page>;
}
