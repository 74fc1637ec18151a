export const motorcycles = {
  motorcycle: 'Moto',
  add: 'Agregar moto',
};

export const motorcyclesErrors = {
  plateInGarage: 'Ya tienes una moto con esta placa.',
  garageFull: 'Puedes tener hasta {{limit}} motos. Elimina una primero.',
  mileageLower: 'El kilometraje no puede ser menor que el que ya guardaste.',
  mileageNotUndoable:
    'El kilometraje cambió después, así que ya no se puede deshacer.',
  oilKmAhead: 'No puede ser mayor que el kilometraje actual.',
  serviceDayAhead: 'Esta fecha aún no ha llegado.',
  intervalKmOutOfRange: 'Escribe una distancia entre 500 y 30.000 km.',
  intervalDaysOutOfRange: 'Escribe entre 15 y 1.095 días.',
};
