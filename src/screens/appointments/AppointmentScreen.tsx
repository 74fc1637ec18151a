import { Page } from '@components';
import type { ReactNode } from 'react';

export function AppointmentScreen(): ReactNode {
  return <Page title="Appointment">{null}</Page>;
}
