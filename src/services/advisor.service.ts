import type { AdvisorChat, AdvisorQuestion, ChatMessage } from '@guaya/domain';
import { get, post, type Call } from './calls';

export const advisorCalls = {
  chat: (): Call<AdvisorChat> => get('/advisor'),
  ask: (question: AdvisorQuestion): Call<ChatMessage> =>
    post('/advisor', question),
};
