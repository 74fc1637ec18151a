export const workshopsErrors = {
  locationMissing: 'Mark where the workshop is, or choose the nearest city.',
  locationAbroad: 'That spot is outside Colombia. Mark where the workshop is.',
  hoursTimeInvalid: 'Give a time such as 08:00.',
  hoursBackwards: 'Closing time must come after opening time.',
  hoursOverlap: 'These hours overlap.',
  closedDatesBackwards: 'The last day cannot come before the first.',
  slotTaken: 'Someone else has just taken that time. Choose another.',
  slotPassed: 'That time has passed. Choose another.',
  slotTooFarAhead: 'Appointments are booked up to {{days}} days ahead.',
  slotOutsideHours:
    'The workshop takes no appointments at that time. Choose another.',
};
