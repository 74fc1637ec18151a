export const inquiriesErrors = {
  tooManyOpenInquiries:
    'You already have {{limit}} inquiries waiting at this workshop. Write in one of them.',
  tooManyContacts:
    'You have sent this workshop many requests and messages. Wait for its reply, or try again in an hour.',
  blockedByWorkshop:
    'This workshop is not taking your requests or messages in the app. You can call it.',
  tooManySavedReplies:
    'A workshop can save {{limit}} replies. Delete one first.',
  inquiryFull:
    'This conversation has reached {{limit}} messages. Call, or start a new inquiry.',
};
