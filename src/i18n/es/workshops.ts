export const workshops = {};

export const workshopsErrors = {
  hoursTimeInvalid: 'Escribe una hora como 08:00.',
  hoursBackwards: 'La hora de cerrar debe ser después de la de abrir.',
  hoursOverlap: 'Estas horas se cruzan.',
};
