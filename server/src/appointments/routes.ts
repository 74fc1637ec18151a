import type { App } from '../http/types';

export function appointmentsRoutes(_app: App): void {}
