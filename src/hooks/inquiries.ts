import type { Conversation, Inquiry, NewInquiry } from '@guaya/domain';
import { useIsFocused } from '@react-navigation/native';
import { inquiryCalls } from '@services/inquiries.service';
import type { Change, NewChange } from '@store/outbox.slice';
import { useEffect } from 'react';
import { v4 as uuid } from 'uuid';
import {
  usePages,
  useRead,
  useRemember,
  type PagedRead,
  type Read,
} from './reads';
import { useIsOnline, useStoreState } from './runtime';
import { useSave, useSend, type SaveForm } from './writes';

export function useInquiries({
  status,
}: { status?: Inquiry['status'] } = {}): PagedRead<Inquiry> {
  return usePages(inquiryCalls.list(status));
}

/** Reads a conversation, and marks it read once it is in front. */
export function useConversation(id: string): Read<Conversation> {
  const send = useSend();
  const read = useRead(inquiryCalls.get(id), { staleTime: 0 });
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const countToMark =
    isFocused && isOnline && read.data?.unread && read.data.messages.length;

  useEffect(() => {
    if (countToMark) {
      // If this fails, the conversation stays unread until it is next opened.
      send(inquiryCalls.markRead(id, countToMark)).catch(() => {});
    }
  }, [send, id, countToMark]);

  return read;
}

/** Keeps the answer, so that a sent message shows without waiting for another read. */
function useSaveMessage(): (
  message: Omit<NewChange<Conversation>, 'kind'>,
) => Promise<Conversation | null> {
  const save = useSave();
  const remember = useRemember();
  return async message => {
    const conversation = await save({ kind: 'message', ...message });
    if (conversation) {
      remember(inquiryCalls.get(conversation.id), conversation);
    }
    return conversation;
  };
}

export function useSendInquiry(): SaveForm<NewInquiry, Conversation> {
  const save = useSaveMessage();
  return (inquiry, draft) =>
    save({ title: inquiry.message, call: inquiryCalls.create(inquiry), draft });
}

export function useSendMessage(
  inquiryId: string,
): SaveForm<string, Conversation> {
  const save = useSaveMessage();
  return (text, draft) =>
    save({
      title: text,
      call: inquiryCalls.write(inquiryId, { id: uuid(), text }),
      draft,
    });
}

export function useUnsentMessages(inquiryId: string): Change[] {
  const changes = useStoreState(state => state.outbox);
  return changes.filter(
    ({ call, refusal }) => call.path.includes(inquiryId) && !refusal,
  );
}
