export const customersErrors = {
  consentMissing: 'Ask the customer for their consent before saving.',
  phoneOrPlateMissing: 'A phone or a plate is needed.',
  orderNeedsPlate: 'An order needs the motorcycle’s plate.',
  mobileNeeded: 'Type a mobile, which starts with 3.',
  documentInvalid: 'Type the document with letters and digits only.',
  nitInvalid: 'Type a NIT such as 800.197.268-4.',
  nitCheckDigitWrong: 'The check digit does not match. Check the NIT.',
  documentTaken: 'This document already belongs to {{name}}.',
  plateInBook: '{{plate}} is already registered to {{name}}.',
  plateRepeated: 'This plate is already on this form.',
  tagTaken: 'This tag is already assigned to {{plate}}.',
  fleetTooLarge: 'A customer can have {{limit}} motorcycles at most.',
  alreadyTheirs: 'The motorcycle already belongs to this customer.',
  customerMerged: 'This record was merged into that of {{name}}.',
  mergeWithItself: 'Choose a different record to merge with.',
  mergedNotesTooLong:
    'Together the notes pass {{limit}} characters. Shorten them first.',
  linkCodeWrong:
    'This code is wrong, used or expired. Ask the owner for a new one.',
  linkLapsed: 'The owner’s code is no longer valid. Ask them for a new one.',
  linkPlateDiffers: 'The owner’s code is for the plate {{plate}}.',
};
