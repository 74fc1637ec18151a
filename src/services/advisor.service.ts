import type {
  AdvisorChat,
  AdvisorQuestion,
  ChatMessage,
  Exchange,
  ItemsPage,
} from '@guaya/domain';
import { get, post, type ReadCall, type WriteCall } from './calls';

export const advisorCalls = {
  chat: (): ReadCall<AdvisorChat> => get('advisor', '/advisor'),
  exchangesBefore: (before: string): ReadCall<ItemsPage<Exchange>> =>
    get('advisor', '/advisor/exchanges', { before }),
  ask: (question: AdvisorQuestion): WriteCall<ChatMessage> =>
    post(['advisor'], '/advisor', question),
};
