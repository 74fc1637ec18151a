import type { App } from '../http/types';

export function inquiriesRoutes(_app: App): void {}
