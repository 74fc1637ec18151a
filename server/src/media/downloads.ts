import { Readable } from 'node:stream';
import type { Db } from '../database/db';
import { IN_SCOPE, type OrderScope } from '../orders/scope';
import { paced } from '../paced';

/** Most logos fit in one. */
const SLICE_BYTES = 128 * 1024;

interface Download {
  contentType: string;
  bytes: number;
  content: Buffer | Readable;
}

async function* slicesOf(
  db: Db,
  key: string,
  first: Buffer,
  bytes: number,
): AsyncGenerator<Buffer> {
  yield first;
  for (let sent = first.length; sent < bytes; sent += SLICE_BYTES) {
    const { slice } = await paced(() =>
      db.one<{ slice: Buffer }>(
        `SELECT substr(content, $2, ${SLICE_BYTES}) AS slice FROM media WHERE key = $1`,
        [key, sent + 1],
      ),
    );
    yield slice;
  }
}

/**
 * Anyone reads a logo, and an admin all that their workshop holds. A mechanic
 * reads their own orders' receipts, and the signature that goes on them.
 * A large file is read only as fast as the phone takes it.
 */
export async function openDownload(
  db: Db,
  scope: OrderScope | null,
  key: string,
): Promise<Download> {
  const { contentType, bytes, first } = await db.one<{
    contentType: string;
    bytes: number;
    first: Buffer;
  }>(
    `SELECT m.content_type, octet_length(m.content) AS bytes,
       substr(m.content, 1, ${SLICE_BYTES}) AS first
     FROM media m JOIN workshops w ON w.id = m.workshop_id
     WHERE m.key = $3 AND (
       m.key = w.logo_key
       OR (w.id = $1 AND ($2::uuid IS NULL OR m.key = w.signature_key))
       OR EXISTS (SELECT FROM orders o WHERE ${IN_SCOPE} AND o.id = m.order_id)
     )`,
    [scope?.workshopId, scope?.mechanicId, key],
  );
  const content =
    first.length === bytes
      ? first
      : Readable.from(slicesOf(db, key, first, bytes), { objectMode: false });
  return { contentType, bytes, content };
}
