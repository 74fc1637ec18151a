import type { ImportPreview, ImportResult, ImportRow } from '@guaya/domain';
import { post, type WriteCall } from './calls';

export const itemImportCalls = {
  preview: (rows: ImportRow[]): WriteCall<ImportPreview> =>
    post([], '/inventory/import/preview', { rows }),
  save: (rows: ImportRow[]): WriteCall<ImportResult> =>
    post(['inventory', 'orders', 'dashboard'], '/inventory/import', { rows }),
};
