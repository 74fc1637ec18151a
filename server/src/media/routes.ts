import type { App } from '../http/types';

export function mediaRoutes(_app: App): void {}
