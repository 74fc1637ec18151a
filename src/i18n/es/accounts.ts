export const accounts = {
  tagline: 'Tu moto y tu taller, conectados',
  signIn: 'Iniciar sesión',
  signInSubtitle: 'Qué bueno verte de nuevo',
  createAccount: 'Crear cuenta',
  createSubtitle: 'Te toma un minuto',
  haveInvite: 'Tengo un código de invitación',
  haveInviteCaption: 'Para mecánicos de un taller',
  role: '¿Cómo vas a usar Guaya?',
  roles: { owner: 'Tengo una moto', admin: 'Tengo un taller' },
  name: 'Nombre completo',
  email: 'Correo',
  phone: 'Celular',
  password: 'Contraseña',
  passwordHint: 'Mínimo 8 caracteres.',
  consent: 'Autorizo el tratamiento de mis datos según el aviso de privacidad.',
  readPrivacy: 'Leer el aviso de privacidad',
  forgot: '¿Olvidaste tu contraseña? Pídele una nueva a {{contact}}.',
  deactivated: {
    join: 'Unirme a otro taller',
    joinCaption: 'Con su código y tu mismo correo y contraseña',
  },
  defaultContact: 'quien administra tu servicio de Guaya',
};

export const accountsErrors = {
  passwordTooShort: 'Usa mínimo 8 caracteres.',
  privacyNotAccepted: 'Acepta el aviso de privacidad para continuar.',
  emailTaken: 'Ya hay una cuenta con este correo. Inicia sesión.',
  wrongCredentials: 'El correo o la contraseña no coinciden.',
  deactivated: 'Tu taller desactivó esta cuenta.',
  accountDeleted: 'Esta cuenta fue eliminada.',
  accountActive:
    'Esta cuenta está activa. Inicia sesión y elimínala desde el menú.',
  bookFull:
    'Tu taller llegó a su límite de clientes y motos. Borra o une algunos primero.',
  unlistedByOperator:
    'Quien administra tu servicio de Guaya sacó este taller del directorio. Pídele que lo permita de nuevo.',
  workshopNotSetUp: 'Primero configura tu taller.',
};
