import { daySchema, plusDays, type Day } from '../common/dates';
import { foldText } from '../common/text';
import { cellText, type SheetCell } from '../imports/cells';

const MONTHS = [
  'ene jan',
  'feb',
  'mar',
  'abr apr',
  'may',
  'jun',
  'jul',
  'ago aug',
  'sep set',
  'oct',
  'nov',
  'dic dec',
];
const TIME_OF_DAY = /[t ]\d\d?:\d\d.*/;
const WEEKDAY =
  /^(lunes|martes|miercoles|jueves|viernes|sabado|domingo|[a-z]{3,6}day)\b/;
const RUN_TOGETHER = /^(\d{4})(\d\d)(\d\d)$/;
// A date cell that lost its format counts the days from this one.
const EXCEL_EPOCH = '1899-12-30';
const DAYS_SINCE_EPOCH = /^([345]\d{4})([.,]\d+)?$/;

/** The numbers and month names of a date, in the order written. */
function partsOf(cell: SheetCell): string[] {
  const date = foldText(cellText(cell))
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '')
    .replace(RUN_TOGETHER, '$1-$2-$3');
  return date.match(/\d+|[a-z]{3,}/g) ?? [];
}

function monthNumber(month: string): number {
  return (
    Number(month) ||
    MONTHS.findIndex(names => names.includes(month.slice(0, 3))) + 1
  );
}

function writtenDay(cell: SheetCell, isMonthFirst: boolean): string {
  const [first = '', second = '', third = '', ...rest] = partsOf(cell);
  let [day, month, year] = [first, second, third];
  if (/^\d{4}$/.test(first)) {
    [year, day] = [first, third];
  } else if (/^\D/.test(first) || (isMonthFirst && /^\d/.test(second))) {
    [month, day] = [first, second];
  }
  const padded = [monthNumber(month), day].map(part =>
    String(part).padStart(2, '0'),
  );
  return [year.length === 2 ? `20${year}` : year, ...padded, ...rest].join('-');
}

/** `3/02/2026`, `2026-02-03`, `3-feb-26` or a date cell. */
export function cellDay(
  cell: SheetCell,
  isMonthFirst: boolean = false,
): Day | null {
  const days = DAYS_SINCE_EPOCH.exec(cellText(cell))?.[1];
  if (days) {
    return plusDays(EXCEL_EPOCH, Number(days));
  }
  const day =
    typeof cell === 'object' ? cell.day : writtenDay(cell, isMonthFirst);
  return daySchema.safeParse(day).data ?? null;
}

/** Colombia writes the day first. A column is read otherwise only when its dates show it: `2/25/2026`. */
export function areMonthFirst(cells: SheetCell[]): boolean {
  const dates = cells.map(
    cell =>
      typeof cell === 'string' && /^(\d\d?)[/.-](\d\d?)[/.-]/.exec(cell.trim()),
  );
  const pastTwelve = (part: number): number =>
    dates.filter(date => date && Number(date[part]) > 12).length;
  return pastTwelve(2) > pastTwelve(1);
}
