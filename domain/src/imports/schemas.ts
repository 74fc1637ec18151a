import { z } from 'zod';

// Room for the further phones and motorcycles that rows may list.
const LISTED_VALUES_A_ROW = 3;

function listedValueCount(rows: unknown[]): number {
  let count = 0;
  for (const row of rows) {
    for (const value of typeof row === 'object'
      ? Object.values(row ?? {})
      : []) {
      count += Array.isArray(value) ? value.length : 0;
    }
  }
  return count;
}

/** The rows are counted first, so that an oversized list is refused without being read. */
export function rowListOf<Row>(
  row: z.ZodType<Row>,
  limit: number,
): z.ZodType<Row[]> {
  return z.preprocess((rows, context) => {
    if (
      Array.isArray(rows) &&
      (rows.length > limit ||
        listedValueCount(rows) > limit * LISTED_VALUES_A_ROW)
    ) {
      context.addIssue('tooMany');
    }
    return rows;
  }, z.array(row).min(1));
}

export const importResultSchema = z.object({
  created: z.number(),
  updated: z.number(),
});
export type ImportResult = z.output<typeof importResultSchema>;
