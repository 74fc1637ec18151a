export const accountsErrors = {
  passwordTooShort: 'Use at least 8 characters.',
  privacyNotAccepted: 'Accept the privacy notice to continue.',
  emailTaken: 'An account with this e-mail already exists. Sign in instead.',
  wrongCredentials: 'The e-mail or the password is wrong.',
  deactivated: 'Your workshop has deactivated this account.',
  accountDeleted: 'This account has been deleted.',
  workshopNotSetUp: 'Set up your workshop first.',
};
