export const teamErrors = {
  tooManyInvites: 'You have {{limit}} unused invites. Revoke one first.',
  formerPasswordNeeded:
    'This e-mail had a mechanic’s account. Type that account’s password, or use another e-mail.',
  inviteInvalid:
    'This code is wrong, used or expired. Ask your workshop for a new one, or sign in if you have already joined.',
};
