import {
  formatNumber,
  isOpenStatus,
  type MediaKey,
  type Order,
  type UploadFields,
} from '@guaya/domain';
import { getCustomer, type WorkshopContext } from '../customers/context';
import { HttpError } from '../http/HttpError';
import { getOrder } from '../orders/queries';
import type { OrderScope } from '../orders/scope';
import { contentTypeOf } from './formats';
import {
  addLooseFile,
  replaceBranding,
  replaceReceipt,
  storedBytes,
  type MediaFile,
} from './queries';

/** A receipt that waited offline may be older than the one that is stored. */
async function storeReceipt(
  context: WorkshopContext,
  order: Order,
  file: MediaFile,
  { orderVersion, orderStatus }: UploadFields,
): Promise<MediaKey> {
  // Nor may it bring back the details of an erased customer.
  await getCustomer(context, order.customerId);
  const isCurrent =
    orderVersion === order.version &&
    orderStatus !== undefined &&
    isOpenStatus(orderStatus) === isOpenStatus(order.status);
  if (order.receiptKey && order.receiptIsCurrent && !isCurrent) {
    return { key: order.receiptKey };
  }
  return replaceReceipt(
    context.db,
    order.workshopId,
    order.id,
    file,
    isCurrent,
  );
}

/** Stores a file and puts it to use at once, so a queued upload is one change. */
export async function storeUpload(
  context: WorkshopContext,
  scope: OrderScope,
  { file: content, ...fields }: UploadFields & { file: Buffer },
): Promise<MediaKey> {
  const { db, workshopId, now } = context;
  const { kind, orderId } = fields;
  const contentType = contentTypeOf(content, orderId ? 'receipt' : kind);
  const file = { content, contentType };
  if (orderId) {
    return storeReceipt(
      context,
      await getOrder(db, scope, orderId),
      file,
      fields,
    );
  }
  if (scope.mechanicId) {
    throw new HttpError(403, 'notPermitted');
  }
  if (kind === 'logo' || kind === 'signature') {
    return replaceBranding(db, workshopId, kind, file);
  }
  return addLooseFile(db, workshopId, file, now);
}

/** Runs after the upload, in its transaction, so a file that it replaced does not count. */
export async function checkQuota(
  { db, workshopId }: WorkshopContext,
  megabytes: number,
): Promise<void> {
  if ((await storedBytes(db, workshopId)) > megabytes * 1024 * 1024) {
    throw new HttpError(413, 'mediaQuotaReached', {
      details: { limit: formatNumber(megabytes) },
    });
  }
}
