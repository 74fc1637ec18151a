import {
  idParamsSchema,
  idSchema,
  savedReplyFieldsSchema,
  type SavedReply,
} from '@guaya/domain';
import { savedReplyCalls } from '@services/inquiries.service';
import { defineCommand } from '../defineCommand';
import { labelled } from '../details';
import { adding, removing, updating } from '../records';

export const queuedReplySchema = savedReplyFieldsSchema.extend({
  id: idSchema,
});

export const savedReplyCommands = {
  saveReply: defineCommand({
    schema: queuedReplySchema,
    request: reply => savedReplyCalls.save(reply),
    ids: ({ id }) => ({ changes: [id] }),
    pending: reply => ({
      savedReplies: replies =>
        updating<SavedReply>(reply.id, () => reply)(adding(reply)(replies)),
    }),
    details: ({ text }, { t }) => labelled(t('outbox.message'))(text),
    form: ({ id }) => ['SavedReply', { replyId: id }],
  }),

  deleteReply: defineCommand({
    schema: idParamsSchema,
    request: ({ id }) => savedReplyCalls.remove(id),
    ids: ({ id }) => ({ changes: [id] }),
    pending: ({ id }) => ({ savedReplies: removing(id) }),
    details: () => [],
  }),
};
