import { Page } from '@components';
import type { ReactNode } from 'react';

export function CounterBookingScreen(): ReactNode {
  return <Page title="CounterBooking">{null}</Page>;
}
