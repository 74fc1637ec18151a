export const directory = {
  closures: {
    holiday: 'Closed for a holiday: {{name}}',
    withNote: 'Closed: {{note}}',
    closedDates: 'Temporarily closed',
    dayOff: 'The workshop does not open on this day',
  },
  slots: {
    today: 'Today',
    morning: 'Morning',
    afternoon: 'Afternoon',
    night: 'Evening',
    none: 'No free times are left on this day',
    dayWithout: '{{name}}, no free times',
    gone: 'The time you chose is no longer free. These are the nearest:',
    goTo: 'See {{day}}',
  },
};
