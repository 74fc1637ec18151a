import { InquiryScreen } from '@screens/inquiries/InquiryScreen';
import { NewInquiryScreen } from '@screens/inquiries/NewInquiryScreen';
import type { ScreenEntry } from '../types';

export type InquiriesRoutes = {
  Inquiry: { inquiryId: string };
  NewInquiry: { workshopId: string };
};

export const inquiriesScreens: ScreenEntry[] = [
  { name: 'Inquiry', component: InquiryScreen, access: ['owner', 'admin'] },
  {
    name: 'NewInquiry',
    component: NewInquiryScreen,
    access: 'owner',
    isForm: true,
  },
];
