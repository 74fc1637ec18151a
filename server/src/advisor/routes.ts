import type { App } from '../http/types';
import type { AdvisorModel } from './model';

export function advisorRoutes(_app: App, _model: AdvisorModel | null): void {}
