import {
  bogotaDay,
  bogotaInstant,
  type AdvisorChat,
  type AdvisorQuestion,
  type ChatMessage,
  type Exchange,
  type ExchangeQuery,
  type ItemsPage,
} from '@guaya/domain';
import { z } from 'zod';
import { later, MINUTE } from '../clock';
import type { Db } from '../database/db';
import { onViolation } from '../database/errors';
import { HttpError } from '../http/HttpError';
import { readCursor, toItemsPage } from '../http/paging';

const LATEST_MESSAGES = 100;

const COLUMNS = 'id, motorcycle_id, role, text, created_at';

/** Oldest first, each question followed by its answer. */
export async function readLatestMessages(
  db: Db,
  userId: string,
): Promise<Pick<AdvisorChat, 'messages' | 'hasEarlier'>> {
  const newestFirst = await db.all<ChatMessage>(
    `SELECT ${COLUMNS} FROM chat_messages WHERE user_id = $1 AND expires_at IS NULL
     ORDER BY turn DESC, role LIMIT ${LATEST_MESSAGES + 1}`,
    [userId],
  );
  return {
    messages: newestFirst.slice(0, LATEST_MESSAGES).reverse(),
    hasEarlier: newestFirst.length > LATEST_MESSAGES,
  };
}

/** Newest first. */
export async function listExchanges(
  db: Db,
  userId: string,
  { before, cursor, limit }: ExchangeQuery,
): Promise<ItemsPage<Exchange>> {
  const lastTurn = readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
  const rows = await db.all<Exchange & { turn: number }>(
    `SELECT q.id, q.turn, q.motorcycle_id, q.created_at, q.text AS question,
       (SELECT text FROM chat_messages
        WHERE user_id = $1 AND turn = q.turn AND role = 'assistant') AS answer
     FROM chat_messages q
     WHERE q.user_id = $1 AND q.role = 'user' AND q.expires_at IS NULL
       AND q.turn < least($2, (SELECT turn FROM chat_messages WHERE user_id = $1 AND id = $3))
     ORDER BY q.turn DESC LIMIT $4`,
    [userId, lastTurn, before, limit + 1],
  );
  return toItemsPage(rows, limit, ({ turn }) => turn);
}

/** Those answered, and those whose answer is on its way. */
export async function countQuestionsToday(
  db: Db,
  userId: string,
  now: Date,
): Promise<number> {
  const { count } = await db.one<{ count: number }>(
    `SELECT count(*) FROM chat_messages
     WHERE user_id = $1 AND role = 'user' AND created_at >= $2
       AND (expires_at IS NULL OR expires_at > $3)`,
    [userId, bogotaInstant(bogotaDay(now)), now],
  );
  return count;
}

export function findAnswer(
  db: Db,
  userId: string,
  questionId: string,
): Promise<ChatMessage | undefined> {
  return db.first(
    `SELECT ${COLUMNS} FROM chat_messages
     WHERE user_id = $1 AND role = 'assistant'
       AND turn = (SELECT turn FROM chat_messages WHERE id = $2)`,
    [userId, questionId],
  );
}

export async function insertQuestion(
  db: Db,
  userId: string,
  { id, motorcycleId, message }: Required<AdvisorQuestion>,
  now: Date,
): Promise<void> {
  await db.run(
    'DELETE FROM chat_messages WHERE id = $1 AND user_id = $2 AND expires_at <= $3',
    [id, userId, now],
  );
  await db
    .run(
      `INSERT INTO chat_messages (id, user_id, motorcycle_id, role, text, created_at, expires_at)
       VALUES ($1, $2, $3, 'user', $4, $5, $6)`,
      [id, userId, motorcycleId, message, now, later(now, MINUTE)],
    )
    .catch(
      onViolation(
        'chat_messages_pkey',
        () => new HttpError(409, 'advisorStillAnswering'),
      ),
    );
}

export async function withdrawQuestion(db: Db, id: string): Promise<void> {
  await db.run('DELETE FROM chat_messages WHERE id = $1', [id]);
}

export function insertAnswer(
  db: Db,
  questionId: string,
  text: string,
  now: Date,
): Promise<ChatMessage> {
  return db.one(
    `WITH question AS (UPDATE chat_messages SET expires_at = NULL WHERE id = $1 RETURNING *)
     INSERT INTO chat_messages (user_id, motorcycle_id, turn, role, text, created_at)
     SELECT user_id, motorcycle_id, turn, 'assistant', $2, $3 FROM question
     RETURNING ${COLUMNS}`,
    [questionId, text, now],
  );
}
