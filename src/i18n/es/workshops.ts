export const workshops = {};

export const workshopsErrors = {
  hoursTimeInvalid: 'Escribe una hora como 08:00.',
  hoursBackwards: 'La hora de cerrar debe ser después de la de abrir.',
  hoursOverlap: 'Estas horas se cruzan.',
  closedDatesBackwards: 'El último día no puede ser antes del primero.',
  slotTaken: 'Alguien acaba de tomar esa hora. Elige otra.',
  slotPassed: 'Esa hora ya pasó. Elige otra.',
  slotTooFarAhead:
    'Las citas se agendan con máximo {{days}} días de anticipación.',
  slotOutsideHours: 'El taller no da citas a esa hora. Elige otra.',
};
