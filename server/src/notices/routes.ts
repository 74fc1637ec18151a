import type { App } from '../http/types';

export function noticesRoutes(_app: App): void {}
