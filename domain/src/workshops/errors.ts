export const workshopsErrors = {
  hoursTimeInvalid: 'Give a time such as 08:00.',
  hoursBackwards: 'Closing time must come after opening time.',
  hoursOverlap: 'These hours overlap.',
};
