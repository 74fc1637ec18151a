export const customers = {
  fields: { plate: 'Placa', brand: 'Marca', model: 'Línea' },
};

export const customersErrors = {
  consentMissing: 'Pídele la autorización al cliente antes de guardar.',
  documentInvalid: 'Escribe el documento solo con letras y números.',
  nitInvalid: 'Escribe un NIT como 800.197.268-4.',
  nitCheckDigitWrong: 'El dígito de verificación no coincide. Revisa el NIT.',
  documentTaken: 'Este documento ya es de {{name}}.',
  plateInBook: '{{plate}} ya está a nombre de {{name}}.',
  plateRepeated: 'Esta placa ya está en este formulario.',
  tagTaken: 'Esta etiqueta ya está vinculada a {{plate}}.',
  fleetTooLarge: 'Un cliente puede tener máximo {{limit}} motos.',
  alreadyTheirs: 'La moto ya es de este cliente.',
  mergeWithItself: 'Elige una ficha distinta para unir.',
  mergedNotesTooLong:
    'Las notas de las dos fichas pasan de {{limit}} caracteres. Acórtalas primero.',
  linkCodeWrong:
    'El código está mal, ya se usó o venció. Pídele uno nuevo al dueño.',
  linkLapsed: 'El código del dueño ya no sirve. Pídele uno nuevo.',
  linkPlateDiffers: 'El código del dueño es de la placa {{plate}}.',
};
