import { excerptOf, type ImportSheet } from '@guaya/domain';
import type { PreviewEntry } from './importer';

/** Each skipped row under its reason, with enough of its cells to recognise it. */
export function skippedEntries(
  { rows }: ImportSheet,
  skipped: { number: number; reason: string }[],
): PreviewEntry<never>[] {
  const reasons = new Map(
    skipped.map(({ number, reason }) => [number, reason]),
  );
  return rows.flatMap(({ number, cells }) => {
    const title = reasons.get(number);
    return title
      ? {
          outcome: 'skipped',
          rowNumbers: [number],
          title,
          caption: excerptOf(...cells),
        }
      : [];
  });
}
