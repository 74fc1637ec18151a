import type {
  Conversation,
  Inquiry,
  ItemsPage,
  NewInquiry,
  NewInquiryMessage,
} from '@guaya/domain';
import { get, post, type Call } from './calls';

export const inquiryCalls = {
  list: (status?: Inquiry['status']): Call<ItemsPage<Inquiry>> =>
    get('/inquiries', { status }),
  get: (id: string): Call<Conversation> => get(`/inquiries/${id}`),
  create: (inquiry: NewInquiry): Call<Conversation> =>
    post('/inquiries', inquiry),
  write: (id: string, message: NewInquiryMessage): Call<Conversation> =>
    post(`/inquiries/${id}/messages`, message),
  markRead: (id: string, count: number): Call<void> =>
    post(`/inquiries/${id}/read`, { count }),
};
