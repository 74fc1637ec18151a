import { MAX_SAVED_REPLIES, type SavedReply } from '@guaya/domain';
import type { Db } from '../database/db';
import { HttpError } from '../http/HttpError';

export function listSavedReplies(
  db: Db,
  workshopId: string,
): Promise<SavedReply[]> {
  return db.all(
    'SELECT id, text FROM saved_replies WHERE workshop_id = $1 ORDER BY created_at DESC',
    [workshopId],
  );
}

/** Adds the reply, or rewords it. Answers 404 for an id of another workshop. */
export async function saveReply(
  db: Db,
  workshopId: string,
  { id, text }: SavedReply,
): Promise<SavedReply> {
  const others = (await listSavedReplies(db, workshopId)).filter(
    other => other.id !== id,
  );
  if (others.length >= MAX_SAVED_REPLIES) {
    throw new HttpError(422, 'tooManySavedReplies', {
      details: { limit: MAX_SAVED_REPLIES },
    });
  }
  return db.one(
    `INSERT INTO saved_replies AS saved (id, workshop_id, text) VALUES ($1, $2, $3)
     ON CONFLICT (id) DO UPDATE SET text = $3 WHERE saved.workshop_id = $2
     RETURNING id, text`,
    [id, workshopId, text],
  );
}

export async function deleteSavedReply(
  db: Db,
  workshopId: string,
  id: string,
): Promise<void> {
  await db.one(
    'DELETE FROM saved_replies WHERE workshop_id = $1 AND id = $2 RETURNING id',
    [workshopId, id],
  );
}
