import { InquiryScreen } from '@screens/inquiries/InquiryScreen';
import { NewInquiryScreen } from '@screens/inquiries/NewInquiryScreen';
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
];
