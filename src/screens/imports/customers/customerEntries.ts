import {
  excerptOf,
  formatNationalId,
  formatPhone,
  motorcycleName,
  phonesOf,
  platesOf,
  type AcceptedRow,
  type CustomerProblem,
  type CustomerReading,
  type CustomerRow,
  type ImportSheet,
  type PlannedCustomer,
  type PlanWarning,
  type ReadCustomer,
} from '@guaya/domain';
import type { TFunction } from 'i18next';
import type { PreviewEntry } from '../importer';
import { skippedEntries } from '../skippedEntries';

function problemText(
  { cause, field, text }: CustomerProblem,
  t: TFunction,
): string {
  return t(`imports.customers.causes.${cause}`, {
    field: field && t(`imports.customers.fields.${field}`),
    text,
  });
}

function warningText(
  { cause, text, holder }: PlanWarning,
  t: TFunction,
): string {
  return t(`imports.customers.causes.${cause}`, { text, holder });
}

function entryOf(
  { outcome, after, warnings }: PlannedCustomer,
  rows: AcceptedRow<ReadCustomer>[],
  t: TFunction,
): PreviewEntry<CustomerRow> {
  const messages = [
    ...warnings.map(warning => warningText(warning, t)),
    ...rows
      .flatMap(({ item }) => item.warnings)
      .map(problem => problemText(problem, t)),
  ];
  return {
    outcome,
    rowNumbers: rows.map(row => row.number),
    title: after.name,
    caption: excerptOf(
      ...phonesOf(after).map(formatPhone),
      formatNationalId(after),
      ...after.motorcycles.map(motorcycleName),
    ),
    plates: platesOf(after),
    warnings: [...new Set(messages)],
    rows:
      outcome === 'unchanged'
        ? undefined
        : rows.map(({ number, item }) => ({ number, item: item.row })),
  };
}

/** A card for each person, as the book will have them, and one for each row that is skipped. */
export function customerEntries(
  sheet: ImportSheet,
  { accepted, skipped }: CustomerReading,
  plan: PlannedCustomer[],
  t: TFunction,
): PreviewEntry<CustomerRow>[] {
  const reasons = skipped.map(problem => ({
    number: problem.number,
    reason: problemText(problem, t),
  }));
  const entries: PreviewEntry<CustomerRow>[] = [];
  for (const person of plan) {
    const rows = person.places.flatMap(place => accepted[place] ?? []);
    const taken = person.warnings.find(({ cause }) => cause === 'plateTaken');
    if (person.outcome === 'skipped') {
      const reason = t('imports.customers.causes.onlyPlateTaken', {
        text: taken?.text,
        holder: taken?.holder,
      });
      reasons.push(...rows.map(({ number }) => ({ number, reason })));
    } else {
      entries.push(entryOf(person, rows, t));
    }
  }
  entries.sort((a, b) => (a.rowNumbers[0] ?? 0) - (b.rowNumbers[0] ?? 0));
  return [...skippedEntries(sheet, reasons), ...entries];
}
