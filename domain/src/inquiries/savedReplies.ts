import { z } from 'zod';
import { requiredText } from '../common/text';
import { MAX_INQUIRY_TEXT } from './schemas';

export const MAX_SAVED_REPLIES = 20;

export const savedReplyFieldsSchema = z.object({
  text: requiredText(MAX_INQUIRY_TEXT),
});

export const savedReplySchema = z.object({ id: z.string(), text: z.string() });
export type SavedReply = z.output<typeof savedReplySchema>;
