import type {
  Appointment,
  Conversation,
  InquiriesQuery,
  Inquiry,
  ItemsPage,
  NewInquiry,
  Settlement,
} from '@guaya/domain';
import { z } from 'zod';
import { listWhere } from '../appointments/reading';
import type { Db } from '../database/db';
import { readCursor, toItemsPage } from '../http/paging';
import type { Viewer } from '../http/viewer';
import { isBlocked } from './blocking';

const COLUMNS_OF = {
  owner: { id: 'owner_user_id', read: 'read_by_owner', latest: 'message' },
  workshop: { id: 'workshop_id', read: 'read_by_workshop', latest: 'reply' },
};

/** The inquiries of the viewer whose id is `$1`. */
function selectOwn({ side }: Viewer): string {
  return `
    SELECT i.id, i.workshop_id, i.owner_user_id, i.status, i.settled, i.message, i.reply,
      i.updated_at, i.recency, i.${COLUMNS_OF[side].read} < i.message_count AS unread,
      (SELECT json_build_object('name', name, 'phone', phone, 'listed', listed)
       FROM workshops WHERE id = i.workshop_id) AS workshop,
      (SELECT json_build_object('name', name, 'phone', phone)
       FROM users WHERE id = i.owner_user_id) AS owner,
      (SELECT json_build_object('id', id, 'plate', plate, 'brand', brand, 'model', model)
       FROM motorcycles WHERE id = i.motorcycle_id) AS motorcycle
    FROM inquiries i WHERE i.${COLUMNS_OF[side].id} = $1`;
}

export async function listInquiries(
  db: Db,
  viewer: Viewer,
  { status, limit, cursor }: InquiriesQuery,
): Promise<ItemsPage<Inquiry>> {
  // Written into the statement, so that its plan can use the partial index.
  const statusFilter = {
    open: `i.status = 'open'`,
    answered: `i.status = 'answered'`,
    any: 'true',
  }[status ?? 'any'];
  const rows = await db.all<Inquiry & { recency: number }>(
    `${selectOwn(viewer)} AND ${statusFilter} AND i.recency < $2 ORDER BY i.recency DESC LIMIT $3`,
    [
      viewer.id,
      readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER,
      limit + 1,
    ],
  );
  return toItemsPage(rows, limit, row => row.recency);
}

async function listBookedFrom(
  db: Db,
  viewer: Viewer,
  inquiryId: string,
): Promise<Appointment[]> {
  const { items } = await listWhere(
    db,
    viewer,
    { limit: 5, isSoonestFirst: false },
    bind => [`a.inquiry_id = ${bind(inquiryId)}`],
  );
  return items.reverse();
}

export async function findConversation(
  db: Db,
  viewer: Viewer,
  id: string,
): Promise<Conversation | undefined> {
  const inquiry = await db.first<Inquiry>(
    `${selectOwn(viewer)} AND i.id = $2`,
    [viewer.id, id],
  );
  return (
    inquiry && {
      ...inquiry,
      blocked: await isBlocked(db, inquiry),
      appointments: await listBookedFrom(db, viewer, id),
      messages: await db.all(
        'SELECT id, author, text, created_at FROM inquiry_messages WHERE inquiry_id = $1 ORDER BY position',
        [id],
      ),
    }
  );
}

export function getInquirer(
  db: Db,
  workshopId: string,
  id: string,
): Promise<{ ownerUserId: string; motorcycleId: string | null }> {
  return db.one(
    'SELECT owner_user_id, motorcycle_id FROM inquiries WHERE workshop_id = $1 AND id = $2',
    [workshopId, id],
  );
}

/** For an owner who unlinks it: a booking from an old inquiry must not link it again. */
export async function dropMotorcycleFromInquiries(
  db: Db,
  workshopId: string,
  motorcycleId: string,
): Promise<void> {
  await db.run(
    'UPDATE inquiries SET motorcycle_id = NULL WHERE workshop_id = $1 AND motorcycle_id = $2',
    [workshopId, motorcycleId],
  );
}

export async function countOpenInquiries(
  db: Db,
  ownerId: string,
  workshopId: string,
): Promise<number> {
  const { count } = await db.one<{ count: number }>(
    `SELECT count(*) FROM inquiries WHERE owner_user_id = $1 AND workshop_id = $2 AND status = 'open'`,
    [ownerId, workshopId],
  );
  return count;
}

/** Answers 404 unless the workshop is listed and the motorcycle is the owner's. */
export async function insertInquiry(
  db: Db,
  ownerId: string,
  inquiry: NewInquiry,
): Promise<void> {
  await db.one(
    `INSERT INTO inquiries (id, owner_user_id, workshop_id, motorcycle_id)
     SELECT $1, $2, w.id, $4 FROM workshops w
     WHERE w.id = $3 AND w.listed AND ($4::uuid IS NULL OR EXISTS (
       SELECT FROM motorcycles WHERE id = $4 AND owner_user_id = $2))
     RETURNING id`,
    [inquiry.id, ownerId, inquiry.workshopId, inquiry.motorcycleId],
  );
}

export interface WrittenMessage {
  id: string;
  inquiryId: string;
  text: string;
}

type Thread = Pick<Inquiry, 'workshopId' | 'ownerUserId'> & {
  messageCount: number;
};

/** Writing a message also marks the conversation read for its author. */
export async function appendMessage(
  db: Db,
  author: Viewer,
  { id, inquiryId, text }: WrittenMessage,
): Promise<Thread> {
  const own = COLUMNS_OF[author.side];
  const thread = await db.one<Thread>(
    `UPDATE inquiries SET status = $3, settled = false, ${own.latest} = $4, updated_at = $5, recency = DEFAULT,
       message_count = message_count + 1, ${own.read} = message_count + 1
     WHERE ${own.id} = $1 AND id = $2
     RETURNING workshop_id, owner_user_id, message_count`,
    [
      author.id,
      inquiryId,
      author.side === 'owner' ? 'open' : 'answered',
      text,
      author.now,
    ],
  );
  await db.run(
    `INSERT INTO inquiry_messages (id, inquiry_id, position, author, text, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [id, inquiryId, thread.messageCount, author.side, text, author.now],
  );
  return thread;
}

export async function markRead(
  db: Db,
  reader: Viewer,
  id: string,
  count: number,
): Promise<void> {
  const own = COLUMNS_OF[reader.side];
  await db.one(
    `UPDATE inquiries SET ${own.read} = greatest(${own.read}, least($3, message_count))
     WHERE ${own.id} = $1 AND id = $2 RETURNING id`,
    [reader.id, id, count],
  );
}

/** Changes nothing once the workshop has answered, or if it has yet to see a message. */
export async function setSettled(
  db: Db,
  workshopId: string,
  id: string,
  { settled, count }: Settlement,
): Promise<void> {
  await db.run(
    `UPDATE inquiries SET settled = $3, status = $4, read_by_workshop = message_count
     WHERE workshop_id = $1 AND id = $2 AND (status = 'open' OR settled)
       AND message_count <= coalesce($5, message_count)`,
    [workshopId, id, settled, settled ? 'answered' : 'open', count],
  );
}
