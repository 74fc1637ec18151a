import { foldText, parseNumber, type Day } from '../common';

export interface DateCell {
  day: Day;
  /** As the spreadsheet shows it, which may be month first. */
  shown: string;
}

/** Only Excel has numbers and dates. Every cell of a CSV file is text. */
export type SheetCell = string | number | DateCell | undefined;

const LONGEST_EXCERPT = 60;
const ACCOUNTING_ZERO = /^\$ ?-$/;

/** On one line, without the spaces or NULs that exports pad it with. */
export function cellText(cell: SheetCell = ''): string {
  return String(typeof cell === 'object' ? cell.shown : cell)
    .replace(/[\s\0]+/g, ' ')
    .trim();
}

/** `Stock\nMÍNIMO`, `stock_minimo` and `stockMinimo` as `stock minimo`. */
export function cellWords(cell: SheetCell): string {
  return foldText(cellText(cell).replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/([a-z])(\d)/g, '$1 $2')
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
}

/** Enough of some cells for the user to recognise them. */
export function excerptOf(...cells: SheetCell[]): string {
  const text = cells.map(cellText).filter(Boolean).join(' · ');
  return text.length > LONGEST_EXCERPT
    ? `${text.slice(0, LONGEST_EXCERPT)}…`
    : text;
}

/** `$ 32.000`, `COP 32.000` and `32.000=` as `32.000`. */
export function withoutCurrency(text: string): string {
  return text.replace(/cop|pesos|[$\s]|=$/gi, '');
}

export function isScientific(text: string): boolean {
  return /^\d([.,]\d+E[+-]|E\+)\d\d?$/i.test(text);
}

export function isFormulaError(text: string): boolean {
  return /^#(N\/[AD]|\S+[!?])$/.test(text);
}

export function cellNumber(cell: SheetCell): number | null {
  if (typeof cell === 'number') {
    return cell;
  }
  const text = cellText(cell);
  if (isScientific(text)) {
    return Number(text.replace(',', '.'));
  }
  return ACCOUNTING_ZERO.test(text) ? 0 : parseNumber(withoutCurrency(text));
}
