export const dashboard = {
  greetings: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  stages: { waiting: 'To start', working: 'Under way', ready: 'To deliver' },
  newCustomer: 'New customer',
  openOrders: 'Open orders',
  criticalStock: 'Critical stock',
  appointmentsToday: 'Today’s appointments',
  incomeToday: 'Today’s income',
  incomeThisMonth: 'This month’s income',
  customers: 'Your customers',
  fromEarlierDay: 'These figures are from {{day}}.',
  agenda: {
    title: 'Coming next today',
    openHint: 'Open the agenda',
    none: 'No appointments left today',
    later_one: '{{count}} later',
    later_other: '{{count}} later',
    late_one: '{{count}} has not arrived',
    late_other: '{{count}} have not arrived',
    attended_one: '{{count}} done',
    attended_other: '{{count}} done',
  },
  firstSteps: 'Get your workshop ready',
  steps: {
    ImportCustomers: {
      title: 'Bring in your customers',
      why: 'From Excel or your Google contacts',
    },
    Branding: {
      title: 'Add your logo and signature',
      why: 'They go on every receipt',
    },
    Inventory: { title: 'Load your inventory', why: 'By hand or from Excel' },
    Team: {
      title: 'Invite your mechanics',
      why: 'Each sees only their own orders',
    },
  },
};
