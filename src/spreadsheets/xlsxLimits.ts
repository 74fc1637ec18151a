import { TOP_ROWS, type ImportLimits } from '@guaya/domain';
import { strFromU8, unzipSync } from 'fflate';
import type { SpreadsheetLibrary } from './library';
import { checkLimit, checkWidth, MEGABYTE, orFail } from './limits';

const WORKSHEET = /worksheets\/[^/]+\.xml$/;
const ROW_END = /<\/(?:\w+:)?row>/;
const VALUE_END = /[^>]<\/(?:\w+:)?[vt]>/;
// A cell that is only formatted closes itself: `<c r="XFD1" s="3"/>`.
const FILLED_CELL_PAST_Z = / r="([A-Z]{2,3})\d+"[^<>/]*>/g;

function checkUnpackedSize(zip: Uint8Array, limits: ImportLimits): void {
  let bytes = 0;
  orFail('importUnreadable', () =>
    unzipSync(zip, {
      filter(entry) {
        bytes += entry.originalSize;
        return false;
      },
    }),
  );
  checkLimit(
    'importUnpacksTooLarge',
    bytes / MEGABYTE,
    limits.unpackedMegabytes,
  );
}

function filledRowCount(xml: string): number {
  return xml.split(ROW_END).filter(row => VALUE_END.test(row)).length;
}

/**
 * An .xlsx file is a zip, so a small one can hold more than a phone can open.
 * Its sheets are measured as text, before SheetJS builds a grid of them.
 */
export function checkXlsx(
  { utils }: SpreadsheetLibrary,
  zip: Uint8Array,
  limits: ImportLimits,
): void {
  checkUnpackedSize(zip, limits);
  const files = orFail('importUnreadable', () =>
    unzipSync(zip, { filter: ({ name }) => WORKSHEET.test(name) }),
  );
  const sheets = Object.values(files).map(bytes => strFromU8(bytes, true));

  // One short sheet is enough, since it may be the one that is wanted.
  const rowCounts = sheets.map(filledRowCount).filter(count => count > 0);
  if (rowCounts.length > 0) {
    checkLimit('importTooLong', Math.min(...rowCounts) - TOP_ROWS, limits.rows);
  }
  for (const xml of sheets) {
    for (const [, column = ''] of xml.matchAll(FILLED_CELL_PAST_Z)) {
      checkWidth(utils.decode_col(column) + 1);
    }
  }
}
