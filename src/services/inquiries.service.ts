import type {
  Area,
  BlockedOwner,
  Conversation,
  Inquiry,
  ItemsPage,
  NewInquiry,
  NewInquiryMessage,
  OwnerBlock,
  SavedReply,
  Settlement,
} from '@guaya/domain';
import { get, post, put, remove, type ReadCall, type WriteCall } from './calls';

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
  settle: (id: string, settlement: Settlement): WriteCall<Conversation> =>
    put(STALE, `/inquiries/${id}/settled`, settlement),
  markRead: (id: string, count: number): WriteCall<void> =>
    post(STALE, `/inquiries/${id}/read`, { count }),
};

export const savedReplyCalls = {
  list: (): ReadCall<ItemsPage<SavedReply>> =>
    get('inquiries', '/saved-replies'),
  save: ({ id, text }: SavedReply): WriteCall<SavedReply> =>
    put(STALE, `/saved-replies/${id}`, { text }),
  remove: (id: string): WriteCall<void> =>
    remove(STALE, `/saved-replies/${id}`),
};

export const blockingCalls = {
  list: (): ReadCall<ItemsPage<BlockedOwner>> =>
    get('inquiries', '/blocked-owners'),
  get: (ownerId: string): ReadCall<OwnerBlock> =>
    get('inquiries', `/owners/${ownerId}/block`),
  set: (ownerId: string, blocked: boolean): WriteCall<OwnerBlock> => ({
    ...put(STALE, `/owners/${ownerId}/block`, { blocked }),
    whenRepeated: blockingCalls.get(ownerId),
  }),
};
