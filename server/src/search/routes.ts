import type { App } from '../http/types';

export function searchRoutes(_app: App): void {}
