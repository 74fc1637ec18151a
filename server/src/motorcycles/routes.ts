import type { App } from '../http/types';

export function motorcyclesRoutes(_app: App): void {}
