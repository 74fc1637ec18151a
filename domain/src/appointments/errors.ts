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
    'This customer does not use the app. Agree the time with them first.',
  appointmentStillAhead: 'It is not yet time for this appointment.',
  placeGivenAway:
    'Its time has since gone to someone else. Book a new appointment.',
  blockNotOnSlots: 'Choose a time on the hour or the half hour.',
  blockBackwards: 'The end must come after the start.',
  alreadyBlocked: 'Some of these hours are blocked already.',
};
