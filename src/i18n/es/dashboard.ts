export const dashboard = {
  greetings: {
    morning: 'Buenos días, {{name}}',
    afternoon: 'Buenas tardes, {{name}}',
    evening: 'Buenas noches, {{name}}',
  },
  inMyCare_one: '{{count}} moto a tu cargo',
  inMyCare_other: '{{count}} motos a tu cargo',
  stages: {
    waiting: 'Por empezar',
    working: 'En trabajo',
    ready: 'Por entregar',
  },
  newCustomer: 'Nuevo cliente',
  openOrders: 'Órdenes abiertas',
  criticalStock: 'Stock crítico',
  appointmentsToday: 'Citas para hoy',
  incomeToday: 'Ingresos de hoy',
  incomeThisMonth: 'Ingresos del mes',
  firstSteps: 'Deja listo tu taller',
  steps: {
    Branding: { title: 'Pon tu logo y tu firma', why: 'Salen en cada recibo' },
    Inventory: { title: 'Carga tu inventario', why: 'A mano o desde Excel' },
    Team: {
      title: 'Invita a tus mecánicos',
      why: 'Cada uno ve solo sus órdenes',
    },
  },
};
