import { Page } from '@components';
import type { ReactNode } from 'react';

export function ClosedDatesScreen(): ReactNode {
  return <Page title="ClosedDates">{null}</Page>;
}
