export type SpreadsheetLibrary = typeof import('@e965/xlsx');

/** SheetJS is large, so it is run at its first use and not when the app starts. */
export function loadSpreadsheetLibrary(): Promise<SpreadsheetLibrary> {
  return import('@e965/xlsx');
}
