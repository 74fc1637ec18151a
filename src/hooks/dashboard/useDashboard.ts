import type { Dashboard } from '@guaya/domain';
import { useRead, type Read } from '@hooks/data/useRead';
import { dashboardCalls } from '@services/dashboard.service';

export function useDashboard(): Read<Dashboard> {
  return useRead(dashboardCalls.figures());
}
