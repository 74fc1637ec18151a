import type { App } from '../http/types';

export function workshopsRoutes(_app: App): void {}
