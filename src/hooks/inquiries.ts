import type { Conversation, Inquiry } from '@guaya/domain';
import { useIsFocused } from '@react-navigation/native';
import { inquiryCalls } from '@services/inquiries.service';
import { useEffect } from 'react';
import { usePages, useRead, type PagedRead, type Read } from './reads';
import { useIsOnline } from './runtime';
import { useSend } from './writes';

export function useInquiries({
  status,
}: { status?: Inquiry['status'] } = {}): PagedRead<Inquiry> {
  return usePages(inquiryCalls.list(status), {
    shows: { kind: 'inquiries', status },
  });
}

/** Reads a conversation, and marks it read once it is in front. */
export function useConversation(id: string): Read<Conversation> {
  const send = useSend();
  const read = useRead(inquiryCalls.get(id), {
    staleTime: 0,
    shows: { kind: 'inquiries', id },
  });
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
