import {
  formatNumber,
  type AcceptedRow,
  type DecimalMark,
  type ImportSheet,
  type SheetFormat,
  type SheetLayout,
} from '@guaya/domain';
import type { Upload } from '@hooks/imports/useImports';
import type { PickedSpreadsheet } from '@hooks/imports/usePickSpreadsheet';

/** A file, and how the user says that it is to be read. */
export interface Mapping<Field extends string> {
  file: PickedSpreadsheet;
  sheet: ImportSheet;
  layout: SheetLayout<Field>;
  /** Set once the user has said how the sheet writes decimals. */
  decimalMark?: DecimalMark;
  /** The rows left out in the last preview, so that going back to the columns loses no ticks. */
  leftOutRows?: Set<number>;
}

export interface MappingProps<Field extends string> {
  mapping: Mapping<Field>;
  onChange(mapping: Mapping<Field>): void;
}

export type Outcome =
  'skipped' | 'replaced' | 'created' | 'updated' | 'unchanged';

/** A card of the preview: one record, or one row that cannot become one. */
export interface PreviewEntry<Row = unknown> {
  outcome: Outcome;
  rowNumbers: number[];
  title: string;
  caption: string;
  plates?: string[];
  warnings?: string[];
  /** What is sent for it. Absent when nothing is. */
  rows?: AcceptedRow<Row>[];
}

/** What is being imported, which names its wording in the catalogue. */
export type ImportSubject = 'items' | 'customers';

/** What differs between one kind of import and another. */
export interface Importer<
  Field extends string,
  Row = unknown,
  Result = unknown,
> {
  subject: ImportSubject;
  format: SheetFormat<Field>;
  labelOf(field: Field): string;
  preview(
    mapping: Mapping<Field>,
    onProgress: (share: number) => void,
  ): Promise<PreviewEntry<Row>[]>;
  save(upload: Upload<Row>): Promise<Result>;
}

/** For a plural whose number is shown with its thousands grouped. */
export function counted(count: number): { count: number; shown: string } {
  return { count, shown: formatNumber(count) };
}
