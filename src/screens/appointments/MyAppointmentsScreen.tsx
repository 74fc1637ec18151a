import { Page } from '@components';
import type { ReactNode } from 'react';

export function MyAppointmentsScreen(): ReactNode {
  return <Page title="MyAppointments">{null}</Page>;
}
