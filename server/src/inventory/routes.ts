import type { App } from '../http/types';

export function inventoryRoutes(_app: App): void {}
