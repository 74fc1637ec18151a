import { BlockedOwnersScreen } from '@screens/inquiries/BlockedOwnersScreen';
import { InquiryScreen } from '@screens/inquiries/InquiryScreen';
import { NewInquiryScreen } from '@screens/inquiries/NewInquiryScreen';
import { SavedRepliesScreen } from '@screens/inquiries/SavedRepliesScreen';
import { SavedReplyScreen } from '@screens/inquiries/SavedReplyScreen';
import type { ScreenEntry } from '../types';

export const inquiriesScreens: ScreenEntry[] = [
  {
    name: 'Inquiry',
    component: InquiryScreen,
    access: ['owner', 'canManageAppointments'],
  },
  {
    name: 'NewInquiry',
    component: NewInquiryScreen,
    access: 'owner',
    isForm: true,
  },
  {
    name: 'SavedReplies',
    component: SavedRepliesScreen,
    access: 'canManageAppointments',
  },
  {
    name: 'SavedReply',
    component: SavedReplyScreen,
    access: 'canManageAppointments',
    isForm: true,
  },
  {
    name: 'BlockedOwners',
    component: BlockedOwnersScreen,
    access: 'canManageAppointments',
  },
];
