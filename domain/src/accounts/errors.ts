export const accountsErrors = {
  passwordTooShort: 'Use at least 8 characters.',
  privacyNotAccepted: 'Accept the privacy notice to continue.',
  emailTaken: 'An account with this e-mail already exists. Sign in instead.',
  wrongCredentials: 'The e-mail or the password is wrong.',
  deactivated: 'Your workshop has deactivated this account.',
  workshopNotSetUp: 'Set up your workshop first.',
};
