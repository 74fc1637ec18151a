import type { App } from '../http/types';

export function teamRoutes(_app: App): void {}
