import type { App } from '../http/types';

export function profileRoutes(_app: App): void {}
