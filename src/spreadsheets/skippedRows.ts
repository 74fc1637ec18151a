import {
  columnCount,
  type ImportSheet,
  type SheetCell,
  type SheetRow,
} from '@guaya/domain';
import type { TFunction } from 'i18next';
import type { WrittenCell, WrittenSheet } from './writing';

const COLUMN_WIDTH = 22;

function written(cell: SheetCell): WrittenCell {
  return typeof cell === 'object' ? cell.day : cell;
}

/** The rows that `reasons` names by number, as they were, to be mended and imported again. */
export function skippedRowsSheet(
  sheet: ImportSheet,
  header: SheetRow | null,
  reasons: Map<number, string>,
  t: TFunction,
): WrittenSheet {
  const rows = sheet.rows.filter(
    row => row === header || reasons.has(row.number),
  );
  const length = columnCount(rows);
  return {
    title: t('imports.skippedRows.title'),
    rows: rows.map(row => [
      ...Array.from({ length }, (_, column) => written(row.cells[column])),
      // Without a heading, the reasons would be taken for the names next time.
      header && (reasons.get(row.number) ?? t('imports.skippedRows.reason')),
    ]),
    widths: Array(length + 1).fill(COLUMN_WIDTH),
  };
}
