import type {
  CustomerImportResult,
  CustomerRow,
  ImportPreview,
  ImportResult,
  ImportRow,
  ItemsPage,
  PastImport,
  UndoneImport,
} from '@guaya/domain';
import { get, post, type ReadCall, type WriteCall } from './calls';

export const itemImportCalls = {
  preview: (rows: ImportRow[]): WriteCall<ImportPreview> =>
    post([], '/inventory/import/preview', { rows }),
  save: (rows: ImportRow[]): WriteCall<ImportResult> =>
    post(['inventory', 'orders', 'dashboard'], '/inventory/import', { rows }),
};

/** Most of a row's fields are empty, and leaving them out halves the upload. */
function filledFields(row: CustomerRow): object {
  return Object.fromEntries(
    Object.entries(row).filter(([, value]) =>
      Array.isArray(value) ? value.length > 0 : value !== null,
    ),
  );
}

export const customerImportCalls = {
  save: (id: string, rows: CustomerRow[]): WriteCall<CustomerImportResult> =>
    post(['customers', 'dashboard'], '/customers/import', {
      id,
      consent: true,
      rows: rows.map(filledFields),
    }),
  undoable: (): ReadCall<ItemsPage<PastImport>> =>
    get('customers', '/customers/import'),
  undo: (id: string): WriteCall<UndoneImport> =>
    post(['customers', 'dashboard'], `/customers/import/${id}/undo`),
};
