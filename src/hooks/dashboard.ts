import type { Dashboard } from '@guaya/domain';
import { dashboardCalls } from '@services/dashboard.service';
import { useRead, type Read } from './reads';

export function useDashboard(): Read<Dashboard> {
  return useRead(dashboardCalls.figures());
}
