import type { AdvisorChat, AdvisorQuestion } from '@guaya/domain';
import { advisorCalls } from '@services/advisor.service';
import { useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useRead, type Read } from './reads';
import { useSend } from './writes';

interface Advisor {
  chat: Read<AdvisorChat>;
  /** The question just sent, until the chat holds it with its answer. */
  awaited: AdvisorQuestion | null;
  ask(message: string): Promise<void>;
}

export function useAdvisor(motorcycleId: string | null): Advisor {
  const chat = useRead(advisorCalls.chat());
  const send = useSend();
  const [sent, setSent] = useState<AdvisorQuestion | null>(null);
  const failed = useRef<AdvisorQuestion | null>(null);

  /** A retry keeps its id, so an answer lost on the way is not charged twice. */
  function questionFor(message: string): AdvisorQuestion {
    const last = failed.current;
    return last?.message === message && last.motorcycleId === motorcycleId
      ? last
      : { id: uuid(), message, motorcycleId };
  }

  async function ask(message: string): Promise<void> {
    const question = questionFor(message);
    setSent(question);
    try {
      await send(advisorCalls.ask(question));
      failed.current = null;
    } catch (error) {
      failed.current = question;
      setSent(null);
      throw error;
    }
  }

  const isInChat = chat.data?.messages.some(({ id }) => id === sent?.id);
  return { chat, awaited: isInChat ? null : sent, ask };
}
