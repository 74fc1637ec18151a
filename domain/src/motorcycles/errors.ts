export const motorcyclesErrors = {
  plateInGarage: 'You already have a motorcycle with this plate.',
  garageFull: 'You can keep up to {{limit}} motorcycles. Delete one first.',
  mileageLower: 'The mileage cannot be lower than the one already saved.',
  mileageChangedSince:
    'The mileage has changed since, so it was left as it is.',
  mileageInHistory:
    'A service in the history has a higher mileage. Correct that service first.',
  oilKmAhead: 'This cannot be more than the current mileage.',
  serviceDayAhead: 'This date has not come yet.',
  intervalKmOutOfRange: 'Type a distance from 500 to 30.000 km.',
  intervalDaysOutOfRange: 'Type from 15 to 1.095 days.',
};
