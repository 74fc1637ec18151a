export const mediaErrors = {
  mediaTooLarge: 'The file is larger than 5 MB.',
  mediaTypeRefused:
    'Use a PNG or JPEG for a logo or signature, and a PDF for a receipt.',
};
