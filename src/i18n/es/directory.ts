export const directory = {
  closures: {
    holiday: 'Cerrado por festivo: {{name}}',
    withNote: 'Cerrado: {{note}}',
    closedDates: 'Cerrado temporalmente',
    dayOff: 'El taller no abre este día',
  },
  slots: {
    today: 'Hoy',
    morning: 'En la mañana',
    afternoon: 'En la tarde',
    night: 'En la noche',
    none: 'No quedan horas libres este día',
    dayWithout: '{{name}}, sin horas libres',
    gone: 'La hora que elegiste ya no está libre. Estas son las más cercanas:',
    goTo: 'Ver el {{day}}',
  },
};
