export const media = {
  title: 'Logo y firma',
  logoOf: 'Logo de {{name}}',
  gallery: 'Galería',
  camera: 'Cámara',
  cameraBlocked: 'Guaya no tiene permiso para usar la cámara.',
  sign: 'Firmar',
  signAgain: 'Firmar de nuevo',
  pad: 'Recuadro para firmar',
  howToSign: 'Firma con el dedo sobre la línea.',
  saveSignature: 'Guardar firma',
  logo: {
    title: 'Logo',
    use: 'Sale en tus recibos y en el directorio de talleres.',
    saved: 'Logo guardado',
    remove: 'Quitar logo',
    removeTitle: '¿Quitar el logo?',
    removeBody: 'Dejará de salir en el directorio y en los recibos nuevos.',
  },
  signature: {
    title: 'Firma',
    use: 'Sale al pie de cada recibo, también en los que generen tus mecánicos.',
    saved: 'Firma guardada',
    remove: 'Quitar firma',
    removeTitle: '¿Quitar la firma?',
    removeBody: 'Los recibos nuevos dejarán el espacio para firmar a mano.',
  },
};

export const mediaErrors = {
  mediaTooLarge: 'El archivo pesa más de 5 MB.',
  mediaIncomplete: 'El archivo está incompleto o dañado. Elige otro.',
  mediaQuotaReached:
    'El taller ya usó sus {{limit}} MB para archivos y este no se guardó. Pide más espacio a soporte.',
  mediaTypeRefused:
    'Usa un PNG o JPEG para el logo o la firma, y un PDF para el recibo.',
};
