import type { App } from '../http/types';

export function dashboardRoutes(_app: App): void {}
