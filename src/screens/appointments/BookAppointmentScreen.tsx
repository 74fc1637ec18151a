import { Page } from '@components';
import type { ReactNode } from 'react';

export function BookAppointmentScreen(): ReactNode {
  return <Page title="BookAppointment">{null}</Page>;
}
