export const profileErrors = {
  wrongPassword: 'This is not your password.',
  emailOfAnother: 'Another account has this e-mail.',
};
