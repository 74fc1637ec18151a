import { Page } from '@components';
import type { ReactNode } from 'react';

export function EmergencyScreen(): ReactNode {
  return <Page title="Emergency">{null}</Page>;
}
