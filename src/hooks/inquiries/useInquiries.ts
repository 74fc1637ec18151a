import type { Conversation, Inquiry } from '@guaya/domain';
import { useIsOnline } from '@hooks/common/useIsOnline';
import {
  usePages,
  useRead,
  type PagedRead,
  type Read,
} from '@hooks/data/useRead';
import { useSend } from '@hooks/data/useSend';
import { useIsFocused } from '@react-navigation/native';
import { inquiryCalls } from '@services/inquiries.service';
import { useEffect } from 'react';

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
