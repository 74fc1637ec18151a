export const notices = {
  someone: 'A rider',
  titles: {
    appointmentRequested: 'New appointment request',
    appointmentConfirmed: 'Your appointment is confirmed',
    appointmentDeclined: 'The workshop declined your request',
    appointmentCancelled: 'Appointment cancelled',
    appointmentMoved: 'Your appointment has moved',
    timeProposed: 'The workshop proposes another time',
    proposalAccepted: 'The new time was accepted',
    proposalRejected: 'The new time was turned down',
    proposalWithdrawn: 'The proposed time was withdrawn',
    appointmentChangeRequested: 'Request to move an appointment',
    workshopClosed: 'The workshop will be closed at your time',
    inquiryMessage: 'New message',
    orderReady: 'Your motorcycle is ready',
  },
};
