import { z } from 'zod';
import { idSchema } from '../common';
import { ORDER_STATUSES } from '../orders/status';

export const MAX_MEDIA_BYTES = 5 * 1024 * 1024;

/** The fields that go with an uploaded file, and say where it belongs. */
export const uploadFieldsSchema = z.object({
  kind: z.enum(['logo', 'signature', 'receipt']).optional(),
  /** The order whose receipt it is. */
  orderId: idSchema.optional(),
  /** That order as it was printed. A receipt without these counts as out of date. */
  orderVersion: z.coerce.number().int().min(1).optional(),
  orderStatus: z.enum(ORDER_STATUSES).optional(),
});
export type UploadFields = z.output<typeof uploadFieldsSchema>;
export type MediaKind = NonNullable<UploadFields['kind']>;

export const brandingParamsSchema = z.object({
  kind: z.enum(['logo', 'signature']),
});
export type BrandingKind = z.output<typeof brandingParamsSchema>['kind'];

export const mediaKeySchema = z.object({ key: idSchema });
export type MediaKey = z.output<typeof mediaKeySchema>;
