export const teamErrors = {
  inviteInvalid:
    'This code is wrong, used or expired. Ask your workshop for a new one, or sign in if you have already joined.',
};
