import type { Dashboard } from '@guaya/domain';
import { POLL_MS, useRead, type Read } from '@hooks/data/useRead';
import { dashboardCalls } from '@services/dashboard.service';

/** Polled, so that a phone left on the counter follows the mechanics' work. */
export function useDashboard(): Read<Dashboard> {
  return useRead(dashboardCalls.figures(), { refetchInterval: POLL_MS });
}
