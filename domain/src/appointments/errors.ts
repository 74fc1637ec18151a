export const appointmentsErrors = {
  timeNotChosen: 'Choose a time.',
  motorcycleNotChosen: 'Choose a motorcycle.',
  tooManyPending:
    'You already have {{limit}} requests waiting at this workshop. Wait for an answer, or cancel one.',
  appointmentChanged:
    'This appointment has changed. Check where it stands now.',
  requestExpired:
    'The time of this request has passed. Propose another instead.',
  proposalGone: 'That time is no longer on offer.',
  sameTime: 'The appointment is already at this time. Choose another.',
  nobodyToAsk:
    'The customer does not see this appointment in Guaya. Agree the time with them first.',
  appointmentStillAhead: 'It is not yet time for this appointment.',
  slotTooSoon: 'This workshop needs more notice. Choose a later time.',
  alreadyBooked:
    'This motorcycle already has an appointment here at that time.',
  placeGivenAway:
    'Its time has since gone to someone else. Book a new appointment.',
  blockNotOnSlots: 'Choose a time on the hour or the half hour.',
  blockBackwards: 'The end must come after the start.',
  alreadyBlocked: 'Some of these hours are blocked already.',
};
