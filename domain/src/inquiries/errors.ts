export const inquiriesErrors = {
  tooManyOpenInquiries:
    'You already have {{limit}} inquiries waiting at this workshop. Write in one of them.',
  inquiryFull:
    'This conversation has reached {{limit}} messages. Call, or start a new inquiry.',
};
