import type { AdvisorChat, ChatMessage, Exchange } from '@guaya/domain';
import {
  usePages,
  useRead,
  type PagedRead,
  type Read,
} from '@hooks/data/useRead';
import { useSend } from '@hooks/data/useSend';
import { advisorCalls } from '@services/advisor.service';
import { useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';

interface Advisor {
  chat: Read<AdvisorChat>;
  /** The chat's own, then what has been said since it was read. */
  messages: ChatMessage[] | undefined;
  ask(text: string): Promise<void>;
}

export function useAdvisor(motorcycleId: string | null): Advisor {
  const chat = useRead(advisorCalls.chat());
  const send = useSend();
  const [justSaid, setJustSaid] = useState<ChatMessage[]>([]);
  const failed = useRef<ChatMessage | null>(null);

  /** A retry keeps its id, so an answer lost on the way is not charged twice. */
  function questionFor(text: string): ChatMessage {
    const last = failed.current;
    if (last?.text === text && last.motorcycleId === motorcycleId) {
      return last;
    }
    const createdAt = new Date().toISOString();
    return { id: uuid(), role: 'user', text, motorcycleId, createdAt };
  }

  async function ask(text: string): Promise<void> {
    const question = questionFor(text);
    setJustSaid([question]);
    try {
      const answer = await send(
        advisorCalls.ask({ id: question.id, message: text, motorcycleId }),
      );
      setJustSaid([question, answer]);
      failed.current = null;
    } catch (error) {
      setJustSaid([]);
      failed.current = question;
      throw error;
    }
  }

  const stored = chat.data?.messages;
  const messages = stored?.concat(
    justSaid.filter(said => !stored.some(({ id }) => id === said.id)),
  );
  return { chat, messages, ask };
}

export function useExchangesBefore(messageId: string): PagedRead<Exchange> {
  return usePages(advisorCalls.exchangesBefore(messageId), { transient: true });
}
