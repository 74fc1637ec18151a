import type { BrandingKind, MediaKey } from '@guaya/domain';
import { DAY, later } from '../clock';
import type { Db } from '../database/db';

const LOOSE_FILE_LIFETIME = 7 * DAY;
const MAX_LOOSE_FILES = 20;

export interface MediaFile {
  contentType: string;
  content: Buffer;
}

const BRANDING_COLUMNS: Record<BrandingKind, string> = {
  logo: 'logo_key',
  signature: 'signature_key',
};

function insertMedia(
  db: Db,
  workshopId: string,
  { contentType, content }: MediaFile,
  { orderId, expiresAt }: { orderId?: string; expiresAt?: Date } = {},
): Promise<MediaKey> {
  return db.one(
    `INSERT INTO media (workshop_id, content_type, content, order_id, expires_at)
     VALUES ($1, $2, $3, $4, $5) RETURNING key`,
    [workshopId, contentType, content, orderId, expiresAt],
  );
}

export async function deleteBranding(
  db: Db,
  workshopId: string,
  kind: BrandingKind,
): Promise<void> {
  const { key } = await db.one<{ key: string | null }>(
    `SELECT ${BRANDING_COLUMNS[kind]} AS key FROM workshops WHERE id = $1`,
    [workshopId],
  );
  await db.run('DELETE FROM media WHERE key = $1', [key]);
}

export async function replaceBranding(
  db: Db,
  workshopId: string,
  kind: BrandingKind,
  file: MediaFile,
): Promise<MediaKey> {
  await deleteBranding(db, workshopId, kind);
  const stored = await insertMedia(db, workshopId, file);
  await db.run(
    `UPDATE workshops SET ${BRANDING_COLUMNS[kind]} = $2 WHERE id = $1`,
    [workshopId, stored.key],
  );
  return stored;
}

export async function replaceReceipt(
  db: Db,
  workshopId: string,
  orderId: string,
  file: MediaFile,
  isCurrent: boolean,
): Promise<MediaKey> {
  await db.run('DELETE FROM media WHERE order_id = $1', [orderId]);
  const stored = await insertMedia(db, workshopId, file, { orderId });
  await db.run(
    'UPDATE orders SET receipt_key = $2, receipt_is_current = $3 WHERE id = $1',
    [orderId, stored.key, isCurrent],
  );
  return stored;
}

/** A file that was given no use. A workshop keeps its latest few, for a while. */
export async function addLooseFile(
  db: Db,
  workshopId: string,
  file: MediaFile,
  now: Date,
): Promise<MediaKey> {
  await db.run(
    `DELETE FROM media WHERE key IN (
       SELECT key FROM media WHERE workshop_id = $1 AND expires_at IS NOT NULL
       ORDER BY created_at DESC OFFSET $2
     )`,
    [workshopId, MAX_LOOSE_FILES - 1],
  );
  const expiresAt = later(now, LOOSE_FILE_LIFETIME);
  return insertMedia(db, workshopId, file, { expiresAt });
}

export async function storedBytes(db: Db, workshopId: string): Promise<number> {
  const { bytes } = await db.one<{ bytes: number }>(
    'SELECT coalesce(sum(octet_length(content)), 0) AS bytes FROM media WHERE workshop_id = $1',
    [workshopId],
  );
  return bytes;
}
