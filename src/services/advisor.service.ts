import type { AdvisorChat, AdvisorQuestion, ChatMessage } from '@guaya/domain';
import { get, post, type ReadCall, type WriteCall } from './calls';

export const advisorCalls = {
  chat: (): ReadCall<AdvisorChat> => get('advisor', '/advisor'),
  ask: (question: AdvisorQuestion): WriteCall<ChatMessage> =>
    post(['advisor'], '/advisor', question),
};
