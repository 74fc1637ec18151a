import {
  cellText,
  MAX_IMPORT_COLUMNS,
  TOP_ROWS,
  type ImportLimits,
  type ImportSheet,
  type SheetRow,
} from '@guaya/domain';
import { ApiError } from '../services/ApiError';
import Papa from 'papaparse';
import { checkWidth } from './limits';

const SAMPLED_CHARACTERS = 20_000;
const PADDING = ' \t\n;,|';

/** Exports write ="000856" to keep Excel from dropping the zeros. */
export function unguarded(text: string): string {
  return text.startsWith('="') && text.endsWith('"') ? text.slice(2, -1) : text;
}

/**
 * Decimal commas can outnumber the real separator. A comma is therefore the
 * separator only when no other mark is on most lines.
 */
function separatorOf(csv: string): string {
  const lines = csv
    .slice(0, SAMPLED_CHARACTERS)
    .replace(/(^|[\t;|,])("[^"]*")+/gm, '$1')
    .split('\n')
    .filter(line => /[\t;|,]/.test(line));
  const isOnMostLines = (mark: string): boolean =>
    lines.filter(line => line.includes(mark)).length > lines.length / 2;
  return ['\t', ';', '|'].find(isOnMostLines) ?? ',';
}

/** Excel saves every row that was ever formatted, which may be a million of `;;`. */
function withoutBlankEnd(csv: string): string {
  let last = csv.length - 1;
  while (last > 0 && PADDING.includes(csv.charAt(last))) {
    last--;
  }
  const lineEnd = csv.indexOf('\n', last);
  return lineEnd < 0 ? csv : csv.slice(0, lineEnd);
}

/** Reads a row at a time, and keeps only those that hold something and are within the limit. */
export function readCsv(text: string, limits: ImportLimits): ImportSheet {
  const csv = withoutBlankEnd(
    text.replace(/\r\n?/g, '\n').replace(/^\ufeff?(sep=.\n)?/, ''),
  );
  const delimiter = separatorOf(csv);
  const rows: SheetRow[] = [];
  let number = 0;
  let unreadRows = 0;

  Papa.parse<string[]>(csv, {
    delimiter,
    newline: '\n',
    // Its fast mode would split the whole text into lines first.
    fastMode: false,
    step({ data: cells, errors }) {
      number++;
      // An unclosed quote swallows the rows after it, which must not go unnoticed.
      if (errors.length > 0) {
        throw new ApiError({
          code: 'importOpenQuote',
          details: { row: number },
        });
      }
      if (!cells.some(cellText)) {
        return;
      }
      if (cells.some((cell, column) => column >= MAX_IMPORT_COLUMNS && cell)) {
        checkWidth(cells.length);
      }
      if (rows.length < limits.rows + TOP_ROWS) {
        rows.push({
          number,
          cells: cells.slice(0, MAX_IMPORT_COLUMNS).map(unguarded),
        });
      } else {
        unreadRows++;
      }
    },
  });
  return { name: 'CSV', rows, unreadRows, isCommaSeparated: delimiter === ',' };
}
