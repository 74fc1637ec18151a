import { z } from 'zod';

/** The rows are counted first, so that an oversized list is refused without being read. */
export function rowListOf<Row>(
  row: z.ZodType<Row>,
  limit: number,
): z.ZodType<Row[]> {
  return z.preprocess((rows, context) => {
    if (Array.isArray(rows) && rows.length > limit) {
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
