export const profileErrors = {
  wrongPassword: 'This is not your password.',
  passwordNeeded: 'Type your password to change the e-mail.',
  passwordUnchanged: 'Choose a password other than the current one.',
  emailOfAnother: 'Another account has this e-mail.',
};
