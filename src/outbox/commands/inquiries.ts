import {
  idSchema,
  inquirySchema,
  lastAuthorOf,
  newInquiryMessageSchema,
  newInquirySchema,
  settlementSchema,
  type Settlement,
} from '@guaya/domain';
import { inquiryCalls } from '@services/inquiries.service';
import { defineCommand, type PendingContext } from '../defineCommand';
import { labelled } from '../details';
import { adding, updating, type Records } from '../records';

export const queuedInquirySchema = newInquirySchema.required({ id: true });

const messageSchema = newInquiryMessageSchema
  .required({ id: true })
  .extend({ inquiryId: idSchema });

function withMessage(
  inquiry: Records['inquiries'],
  { id, text }: { id: string; text: string },
  { user, savedAt }: PendingContext,
): Records['inquiries'] {
  if (inquiry.messages?.some(sent => sent.id === id)) {
    return inquiry;
  }
  const author = user.role === 'owner' ? 'owner' : 'workshop';
  return {
    ...inquiry,
    ...(author === 'owner'
      ? { status: 'open', message: text }
      : { status: 'answered', reply: text }),
    settled: false,
    unread: false,
    updatedAt: savedAt,
    messages: inquiry.messages?.concat({
      id,
      author,
      text,
      createdAt: savedAt,
    }),
  };
}

function withSettlement(
  inquiry: Records['inquiries'],
  { settled, count = Infinity }: Settlement,
): Records['inquiries'] {
  return lastAuthorOf(inquiry) === 'owner' &&
    (inquiry.messages?.length ?? 0) <= count
    ? {
        ...inquiry,
        settled,
        status: settled ? 'answered' : 'open',
        unread: false,
      }
    : inquiry;
}

export const inquiryCommands = {
  sendInquiry: defineCommand({
    // The workshop and the motorcycle are only for showing it while it waits.
    schema: inquirySchema
      .pick({ workshop: true, motorcycle: true })
      .extend({ inquiry: queuedInquirySchema }),
    request: ({ inquiry }) => inquiryCalls.create(inquiry),
    ids: ({ inquiry }) => ({
      creates: [inquiry.id],
      needs: [inquiry.motorcycleId],
    }),
    pending: (
      { inquiry: { id, workshopId, message }, ...shown },
      { user, savedAt },
    ) => ({
      inquiries: adding<Records['inquiries']>({
        ...shown,
        id,
        workshopId,
        message,
        ownerUserId: user.id,
        owner: { name: user.name, phone: user.phone },
        status: 'open',
        settled: false,
        blocked: false,
        appointments: [],
        reply: null,
        unread: false,
        updatedAt: savedAt,
        messages: [{ id, author: 'owner', text: message, createdAt: savedAt }],
      }),
    }),
    details: ({ inquiry }, { t }) =>
      labelled(t('outbox.message'))(inquiry.message),
    form: ({ inquiry: { workshopId } }) => ['NewInquiry', { workshopId }],
  }),

  sendMessage: defineCommand({
    schema: messageSchema,
    request: ({ inquiryId, ...message }) =>
      inquiryCalls.write(inquiryId, message),
    ids: ({ id, inquiryId }) => ({ creates: [id], changes: [inquiryId] }),
    pending: (message, context) => ({
      inquiries: updating(message.inquiryId, inquiry =>
        withMessage(inquiry, message, context),
      ),
    }),
    details: ({ text }, { t }) => labelled(t('outbox.message'))(text),
    form: ({ inquiryId }) => ['Inquiry', { inquiryId }],
  }),

  settleInquiry: defineCommand({
    schema: settlementSchema.extend({ inquiryId: idSchema }),
    request: ({ inquiryId, ...settlement }) =>
      inquiryCalls.settle(inquiryId, settlement),
    ids: ({ inquiryId }) => ({ changes: [inquiryId] }),
    pending: settlement => ({
      inquiries: updating(settlement.inquiryId, inquiry =>
        withSettlement(inquiry, settlement),
      ),
    }),
    details: () => [],
  }),
};
