export const dashboard = {
  greetings: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  inMyCare_one: '{{count}} motorcycle in your care',
  inMyCare_other: '{{count}} motorcycles in your care',
  stages: { waiting: 'To start', working: 'Under way', ready: 'To deliver' },
  newCustomer: 'New customer',
  openOrders: 'Open orders',
  criticalStock: 'Critical stock',
  appointmentsToday: 'Today’s appointments',
  incomeToday: 'Today’s income',
  incomeThisMonth: 'This month’s income',
  firstSteps: 'Get your workshop ready',
  steps: {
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
