import type {
  Area,
  Conversation,
  Inquiry,
  ItemsPage,
  NewInquiry,
  NewInquiryMessage,
} from '@guaya/domain';
import { get, post, type ReadCall, type WriteCall } from './calls';

const STALE: Area[] = ['inquiries'];

export const inquiryCalls = {
  list: (status?: Inquiry['status']): ReadCall<ItemsPage<Inquiry>> =>
    get('inquiries', '/inquiries', { status }),
  get: (id: string): ReadCall<Conversation> =>
    get('inquiries', `/inquiries/${id}`),
  create: (inquiry: NewInquiry): WriteCall<Conversation> =>
    post(STALE, '/inquiries', inquiry),
  write: (id: string, message: NewInquiryMessage): WriteCall<Conversation> =>
    post(STALE, `/inquiries/${id}/messages`, message),
  markRead: (id: string, count: number): WriteCall<void> =>
    post(STALE, `/inquiries/${id}/read`, { count }),
};
