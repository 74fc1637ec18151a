export const media = {};

export const mediaErrors = {
  mediaTooLarge: 'El archivo pesa más de 5 MB.',
  mediaTypeRefused:
    'Usa un PNG o JPEG para el logo o la firma, y un PDF para el recibo.',
};
