export const dashboard = {
  greetings: {
    morning: 'Buenos días, {{name}}',
    afternoon: 'Buenas tardes, {{name}}',
    evening: 'Buenas noches, {{name}}',
  },
  stages: {
    waiting: 'Por empezar',
    working: 'En proceso',
    ready: 'Por entregar',
  },
  newCustomer: 'Nuevo cliente',
  openOrders: 'Órdenes abiertas',
  criticalStock: 'Por agotarse',
  appointmentsToday: 'Citas para hoy',
  incomeToday: 'Ingresos de hoy',
  incomeThisMonth: 'Ingresos del mes',
  customers: 'Tus clientes',
  fromEarlierDay: 'Estas cifras son del {{day}}.',
  agenda: {
    title: 'Próximas citas de hoy',
    openHint: 'Abre la agenda',
    none: 'No quedan citas hoy',
    later_one: '{{count}} más tarde',
    later_other: '{{count}} más tarde',
    late_one: '{{count}} sin llegar',
    late_other: '{{count}} sin llegar',
    attended_one: '{{count}} atendida',
    attended_other: '{{count}} atendidas',
  },
  firstSteps: 'Deja listo tu taller',
  steps: {
    ImportCustomers: {
      title: 'Trae tus clientes',
      why: 'Desde Excel o tus contactos de Google',
    },
    Branding: { title: 'Pon tu logo y tu firma', why: 'Salen en cada recibo' },
    Inventory: { title: 'Carga tu inventario', why: 'A mano o desde Excel' },
    Team: {
      title: 'Invita a tus mecánicos',
      why: 'Cada uno ve solo sus órdenes',
    },
  },
};
