export const appointments = {};

export const appointmentsErrors = {
  timeNotChosen: 'Elige una hora.',
  motorcycleNotChosen: 'Elige una moto.',
  tooManyPending:
    'Ya tienes {{limit}} solicitudes pendientes en este taller. Espera la respuesta o cancela una.',
  appointmentChanged: 'Esta cita cambió. Revisa cómo quedó.',
  requestExpired: 'La hora de esta solicitud ya pasó. Propón otra.',
  proposalGone: 'Esa hora ya no está propuesta.',
  sameTime: 'La cita ya está a esa hora. Elige otra.',
  nobodyToAsk: 'Este cliente no usa la app. Acuerda primero la hora.',
  appointmentStillAhead: 'Aún no es la hora de esta cita.',
};
