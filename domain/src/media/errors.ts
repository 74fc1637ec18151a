export const mediaErrors = {
  mediaTooLarge: 'The file is larger than 5 MB.',
  mediaIncomplete: 'The file is incomplete or damaged. Choose another.',
  mediaQuotaReached:
    'The workshop has used its {{limit}} MB for files, so this one was not stored. Ask support for more room.',
  mediaTypeRefused:
    'Use a PNG or JPEG for a logo or signature, and a PDF for a receipt.',
};
