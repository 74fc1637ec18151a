export const team = {};

export const teamErrors = {
  inviteInvalid:
    'Este código no existe, ya se usó o venció. Pide otro en tu taller, o inicia sesión si ya te uniste.',
};
