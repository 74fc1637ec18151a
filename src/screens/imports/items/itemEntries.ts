import {
  formatNumber,
  formatPesos,
  IMPORT_FIELDS,
  type ImportField,
  type ImportPreview,
  type ImportRow,
  type ImportSheet,
  type ItemProblem,
  type SheetReading,
} from '@guaya/domain';
import type { TFunction } from 'i18next';
import type { PreviewEntry } from '../importer';
import { skippedEntries } from '../skippedEntries';

function formatValue(field: ImportField, value: string | number): string {
  if (typeof value === 'string') {
    return value;
  }
  return field === 'cost' || field === 'price'
    ? formatPesos(value)
    : formatNumber(value);
}

function valuesOf(item: ImportRow, labels: [ImportField, string][]): string {
  return labels
    .flatMap(([field, label]) => {
      const value = item[field] ?? '';
      return field === 'name' || value === ''
        ? []
        : `${label}:\u00a0${formatValue(field, value)}`;
    })
    .join(' · ');
}

function reasonFor({ cause, field, text }: ItemProblem, t: TFunction): string {
  return t(`imports.items.causes.${cause}`, {
    field: field && t(`inventory.fields.${field}`),
    text,
  });
}

/** Says what each row will save, or why it will not. */
export function itemEntries(
  sheet: ImportSheet,
  { accepted, skipped, replaced }: SheetReading,
  preview: ImportPreview,
  t: TFunction,
): PreviewEntry<ImportRow>[] {
  const labels = IMPORT_FIELDS.map<[ImportField, string]>(field => [
    field,
    t(`inventory.fields.${field}`),
  ]);
  const ambiguous = new Set(preview.ambiguous);
  const problems = [...skipped];
  const entries = replaced.map<PreviewEntry<ImportRow>>(
    ({ number, item, by }) => ({
      outcome: 'replaced',
      rowNumbers: [number],
      title: item.name,
      caption: t('imports.items.replacedBy', {
        number: by,
        values: valuesOf(item, labels),
      }),
    }),
  );

  accepted.forEach((row, place) => {
    const { number, item } = row;
    if (ambiguous.has(place)) {
      problems.push({ number, cause: 'needsSku', text: item.name });
    } else {
      entries.push({
        outcome: preview.updates[place] ? 'updated' : 'created',
        rowNumbers: [number],
        title: item.name,
        caption: valuesOf(item, labels),
        rows: [row],
      });
    }
  });
  const reasons = problems.map(problem => ({
    number: problem.number,
    reason: reasonFor(problem, t),
  }));
  return [...skippedEntries(sheet, reasons), ...entries];
}
