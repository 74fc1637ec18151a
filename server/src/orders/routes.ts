import type { App } from '../http/types';

export function ordersRoutes(_app: App): void {}
