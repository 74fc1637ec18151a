import { Page } from '@components';
import type { ReactNode } from 'react';

export function PrivacyNoticeScreen(): ReactNode {
  return <Page title="PrivacyNotice">{null}</Page>;
}
