export const accountsErrors = {
  passwordTooShort: 'Use at least 8 characters.',
  privacyNotAccepted: 'Accept the privacy notice to continue.',
  emailTaken: 'An account with this e-mail already exists. Sign in instead.',
  wrongCredentials: 'The e-mail or the password is wrong.',
  deactivated: 'Your workshop has deactivated this account.',
  accountDeleted: 'This account has been deleted.',
  accountActive:
    'This account is active. Sign in, and delete it from the menu.',
  bookFull:
    'Your workshop has reached its limit of customers and motorcycles. Erase or merge some first.',
  unlistedByOperator:
    'Whoever runs your Guaya service took this workshop out of the directory. Ask them to allow it again.',
  workshopNotSetUp: 'Set up your workshop first.',
};
