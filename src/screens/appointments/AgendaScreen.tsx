import { Page } from '@components';
import type { ReactNode } from 'react';

export function AgendaScreen(): ReactNode {
  return <Page title="Agenda">{null}</Page>;
}
