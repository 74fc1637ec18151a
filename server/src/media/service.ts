import type { MediaKey, UploadFields } from '@guaya/domain';
import { customerIn, type Book } from '../customers/book';
import { Refusal } from '../http/refusal';
import { lockOrder } from '../orders/queries';
import type { OrderScope } from '../orders/scope';
import { addLooseFile, replaceBranding, replaceReceipt } from './queries';
import { contentTypeOf } from './uploads';

/** Stores a file and puts it to use at once, so a queued upload is one change. */
export async function storeUpload(
  book: Book,
  scope: OrderScope,
  { file: content, kind, orderId }: UploadFields & { file: Buffer },
): Promise<MediaKey> {
  const { db, workshopId, now } = book;
  const contentType = contentTypeOf(content, orderId ? 'receipt' : kind);
  const file = { content, contentType };

  if (orderId) {
    const order = await lockOrder(db, scope, orderId);
    // A late receipt must not bring back the details of an erased customer.
    await customerIn(book, order.customerId);
    return replaceReceipt(db, workshopId, orderId, file);
  }
  if (scope.mechanicId) {
    throw new Refusal(403, 'notPermitted');
  }
  if (kind === 'logo' || kind === 'signature') {
    return replaceBranding(db, workshopId, kind, file);
  }
  return addLooseFile(db, workshopId, file, now);
}
