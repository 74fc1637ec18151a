import {
  MAX_INQUIRY_MESSAGES,
  MAX_OPEN_INQUIRIES,
  type Conversation,
  type NewInquiry,
  type NewInquiryMessage,
  type Settlement,
} from '@guaya/domain';
import type { Db } from '../database/db';
import { HttpError, orNotFound } from '../http/HttpError';
import type { Viewer } from '../http/viewer';
import { createOnce } from '../http/writes';
import { notifyUser, notifyWorkshop, type NewNotice } from '../notices/queries';
import { admitContact, forgetContacts } from './blocking';
import {
  appendMessage,
  countOpenInquiries,
  findConversation,
  insertInquiry,
  setSettled,
  type WrittenMessage,
} from './queries';

async function deliverMessage(
  db: Db,
  author: Viewer,
  message: WrittenMessage,
): Promise<void> {
  const thread = await appendMessage(db, author, message);
  // The last message is kept for the workshop, or a full inquiry could stay open for ever.
  const reserved = author.side === 'owner' ? 1 : 0;
  if (thread.messageCount + reserved > MAX_INQUIRY_MESSAGES) {
    throw new HttpError(422, 'inquiryFull', {
      details: { limit: MAX_INQUIRY_MESSAGES },
    });
  }
  const notice: NewNotice = {
    kind: 'inquiryMessage',
    messageId: message.id,
  };
  if (author.side === 'owner') {
    await admitContact(db, thread, author.now);
    await notifyWorkshop(db, thread.workshopId, notice);
  } else {
    await forgetContacts(db, thread);
    await notifyUser(db, thread.ownerUserId, notice);
  }
}

export function openInquiry(
  db: Db,
  owner: Viewer,
  inquiry: NewInquiry,
): Promise<Conversation> {
  return createOnce(db, {
    id: inquiry.id,
    find: id => findConversation(db, owner, id),
    async insert(id) {
      if (
        (await countOpenInquiries(db, owner.id, inquiry.workshopId)) >=
        MAX_OPEN_INQUIRIES
      ) {
        throw new HttpError(422, 'tooManyOpenInquiries', {
          details: { limit: MAX_OPEN_INQUIRIES },
        });
      }
      await insertInquiry(db, owner.id, { ...inquiry, id });
      await deliverMessage(db, owner, {
        id,
        inquiryId: id,
        text: inquiry.message,
      });
    },
  });
}

export function addMessage(
  db: Db,
  author: Viewer,
  inquiryId: string,
  message: NewInquiryMessage,
): Promise<Conversation> {
  return createOnce(db, {
    id: message.id,
    async find(id) {
      const conversation = await findConversation(db, author, inquiryId);
      return conversation?.messages.some(sent => sent.id === id)
        ? conversation
        : undefined;
    },
    insert: id =>
      deliverMessage(db, author, { id, inquiryId, text: message.text }),
  });
}

export async function settle(
  db: Db,
  workshop: Viewer,
  id: string,
  settlement: Settlement,
): Promise<Conversation> {
  await setSettled(db, workshop.id, id, settlement);
  return orNotFound(await findConversation(db, workshop, id));
}
