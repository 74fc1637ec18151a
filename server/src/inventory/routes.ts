import type { App } from '../http/types';
import { importRoutes } from './importRoutes';
import { itemRoutes } from './itemRoutes';
import { supplierRoutes } from './supplierRoutes';

export function inventoryRoutes(app: App): void {
  itemRoutes(app);
  supplierRoutes(app);
  importRoutes(app);
}
