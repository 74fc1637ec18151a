import { Page } from '@components';
import type { ReactNode } from 'react';

export function ScanPlateScreen(): ReactNode {
  return <Page title="ScanPlate">{null}</Page>;
}
