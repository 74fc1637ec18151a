import {
  planCustomerImport,
  type CustomerImportResult,
  type CustomerRow,
  type ImportPreview,
  type ImportResult,
  type ImportRow,
  type PastImport,
  type PlannedCustomer,
  type UndoneImport,
} from '@guaya/domain';
import { useRuntime } from '@hooks/common/useRuntime';
import { useRead } from '@hooks/data/useRead';
import { useSend } from '@hooks/data/useSend';
import {
  customerImportCalls,
  itemImportCalls,
} from '@services/imports.service';

/** The rows that the user has confirmed. */
export interface Upload<Row> {
  rows: Row[];
  /** The same for each try at saving the same rows. */
  id: string;
  /** Hears what share of them has left the phone. */
  onProgress(share: number): void;
}

export function useItemImport(): {
  preview(upload: Omit<Upload<ImportRow>, 'id'>): Promise<ImportPreview>;
  save(upload: Upload<ImportRow>): Promise<ImportResult>;
} {
  const send = useSend();
  return {
    preview: async ({ rows, onProgress }) =>
      rows.length > 0
        ? send({ ...itemImportCalls.preview(rows), onProgress })
        : { updates: [] },
    save: ({ rows, onProgress }) =>
      send({ ...itemImportCalls.save(rows), onProgress }),
  };
}

export function useCustomerImport(): {
  preview(rows: CustomerRow[]): Promise<PlannedCustomer[]>;
  save(upload: Upload<CustomerRow>): Promise<CustomerImportResult>;
} {
  const send = useSend();
  const { book } = useRuntime();
  return {
    // From the phone's own book, so that whoever is left out never leaves the phone.
    async preview(rows) {
      await book.catchUp();
      return planCustomerImport(rows, book.known.all());
    },
    save: ({ id, rows, onProgress }) =>
      send({ ...customerImportCalls.save(id, rows), onProgress }),
  };
}

export function useUndoableImports(): PastImport[] {
  return (
    useRead(customerImportCalls.undoable(), { transient: true }).data?.items ??
    []
  );
}

export function useUndoImport(): (id: string) => Promise<UndoneImport> {
  const send = useSend();
  return id => send(customerImportCalls.undo(id));
}
