export const notices = {
  someone: 'Un motociclista',
  titles: {
    appointmentRequested: 'Nueva solicitud de cita',
    appointmentConfirmed: 'Tu cita está confirmada',
    appointmentDeclined: 'El taller no puede atenderte',
    appointmentCancelled: 'Cita cancelada',
    appointmentMoved: 'Tu cita cambió de hora',
    timeProposed: 'El taller te propone otra hora',
    proposalAccepted: 'Aceptaron la nueva hora',
    proposalRejected: 'No aceptaron la nueva hora',
    proposalWithdrawn: 'Retiraron la hora propuesta',
    appointmentChangeRequested: 'Piden cambiar la hora de una cita',
    workshopClosed: 'El taller estará cerrado a la hora de tu cita',
    inquiryMessage: 'Nuevo mensaje',
    orderReady: 'Tu moto está lista',
  },
};
