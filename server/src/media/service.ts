import type { MediaKey, UploadFields } from '@guaya/domain';
import { getCustomer, type WorkshopContext } from '../customers/context';
import { HttpError } from '../http/HttpError';
import { lockOrder } from '../orders/queries';
import type { OrderScope } from '../orders/scope';
import { addLooseFile, replaceBranding, replaceReceipt } from './queries';
import { contentTypeOf } from './uploads';

/** Stores a file and puts it to use at once, so a queued upload is one change. */
export async function storeUpload(
  context: WorkshopContext,
  scope: OrderScope,
  { file: content, kind, orderId }: UploadFields & { file: Buffer },
): Promise<MediaKey> {
  const { db, workshopId, now } = context;
  const contentType = contentTypeOf(content, orderId ? 'receipt' : kind);
  const file = { content, contentType };

  if (orderId) {
    const order = await lockOrder(db, scope, orderId);
    // A late receipt must not bring back the details of an erased customer.
    await getCustomer(context, order.customerId);
    return replaceReceipt(db, workshopId, orderId, file);
  }
  if (scope.mechanicId) {
    throw new HttpError(403, 'notPermitted');
  }
  if (kind === 'logo' || kind === 'signature') {
    return replaceBranding(db, workshopId, kind, file);
  }
  return addLooseFile(db, workshopId, file, now);
}
