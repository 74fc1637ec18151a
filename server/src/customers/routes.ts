import type { App } from '../http/types';

export function customersRoutes(_app: App): void {}
