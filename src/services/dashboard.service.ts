import type { Dashboard } from '@guaya/domain';
import { get, type ReadCall } from './calls';

export const dashboardCalls = {
  figures: (): ReadCall<Dashboard> => get('dashboard', '/dashboard'),
};
