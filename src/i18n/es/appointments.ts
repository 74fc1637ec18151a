export const appointments = {
  title: 'Cita',
  reason: 'Motivo',
  todayIs: 'Hoy, {{day}}',
  tomorrowIs: 'Mañana, {{day}}',
  erasedPerson: 'Cliente eliminado',
  personErased: 'Los datos de esta persona fueron eliminados.',
  workshopLeft: '{{name}} ya no usa Guaya.',
  accept: 'Aceptar',
  confirmed: 'Cita confirmada',
  markDone: 'Marcar como atendida',
  reminder: 'Tu cita es en una hora: {{time}}',
  notConfirmedYet:
    'Aún no está confirmada. Te avisaremos cuando el taller responda.',
  wentToAnother:
    'Esa hora ya es de otra persona. Espera a que el taller te proponga otra, o cancela y pide una nueva.',
  withoutApp: 'No sigue esta cita en la app. Avísale tú si hay algún cambio.',
  timeTaken: 'Esa hora ya está ocupada. Propón otra.',
  rivals_one:
    'Otra persona pidió esta misma hora. Si aceptas, le ofrecemos la siguiente libre.',
  rivals_other:
    'Otras {{count}} personas pidieron esta misma hora. Si aceptas, les ofrecemos las siguientes libres.',
  stages: {
    requested: 'Sin confirmar',
    proposed: 'Sin confirmar',
    expired: 'Vencida',
    confirmed: 'Confirmada',
    declined: 'Rechazada',
    done: 'Atendida',
    cancelled: 'Cancelada',
    noShow: 'No asistió',
  },
  steps: {
    reschedule: 'Proponer otra hora',
    arrived: 'Ya llegó',
    openOrder: 'Abrir orden',
    seeOrder: 'Ver la orden',
    bookAgain: 'Pedir otra cita',
    findWorkshop: 'Buscar otro taller',
  },
  ended: {
    owner: {
      expired: 'La hora pasó sin que la cita se confirmara.',
      declined: 'El taller no puede atenderte.',
      byOwner: 'Cancelaste esta cita.',
      byWorkshop: 'El taller canceló esta cita.',
      noShow: 'El taller anotó que no asististe.',
    },
    workshop: {
      expired: 'La hora pasó sin confirmar. Aún puedes proponer otra.',
      declined: 'Rechazaste esta solicitud.',
      byOwner: 'El cliente canceló esta cita.',
      byWorkshop: 'Cancelaste esta cita.',
      noShow: 'El cliente no asistió.',
    },
  },
  reasons: {
    visit: [
      'Cambio de aceite',
      'Frenos',
      'Mantenimiento',
      'Llantas',
      'Kit de arrastre',
      'Falla o ruido',
    ],
    decline: ['Agenda llena', 'Falta el repuesto', 'No prestamos ese servicio'],
    owner: ['No puedo ir', 'Ya lo resolví', 'Pediré otra hora'],
    workshop: ['Lo pidió el cliente', 'Imprevisto', 'Falta el repuesto'],
  },
  book: {
    title: 'Pedir cita',
    when: '¿Cuándo?',
    what: '¿Qué necesita la moto?',
    whatTheySee:
      'El taller verá tu nombre, tu celular, la moto y el motivo. Si confirma, te guarda entre sus clientes y sus servicios llegan a tu historial.',
    send: 'Enviar solicitud',
    sent: 'Solicitud enviada',
    earlierTry: 'Tu intento anterior sí llegó: quedó para el {{when}}',
  },
  counter: {
    title: 'Nueva cita',
    change: 'Cambiar',
    book: 'Agendar cita',
    fromInquiry:
      'Elige la hora que acordaron. Se la confirmamos en la conversación y la persona queda entre tus clientes.',
  },
  decline: {
    open: 'Rechazar',
    title: 'Rechazar solicitud',
    hint: 'El cliente leerá este motivo.',
    done: 'Solicitud rechazada',
  },
  cancel: {
    title: 'Cancelar cita',
    hint: {
      owner: 'El taller leerá este motivo.',
      workshop: 'Si el cliente usa la app, leerá este motivo.',
    },
    done: 'Cita cancelada',
  },
  noShow: {
    title: '¿El cliente no llegó?',
    consequence: 'La cita se cancela y queda anotado que no asistió.',
    confirm: 'Cancelar por inasistencia',
  },
  reschedule: {
    open: 'Otra hora',
    title: 'Reprogramar',
    newTime: 'Nueva hora',
    agreed: 'Ya la acordamos por teléfono',
    propose: 'Proponer esta hora',
    set: 'Confirmar esta hora',
    wasProposed: 'Propuesta enviada',
    wasSet: 'Nueva hora confirmada',
  },
  proposal: {
    title: { owner: 'Te proponen otra hora', workshop: 'Hora propuesta' },
    stands: 'La hora confirmada sigue en pie mientras no se acepte la nueva.',
    notHeld: 'La hora solo queda apartada cuando se acepta.',
    accept: 'Aceptar esta hora',
    turnDown: 'No me sirve',
    turnedDown: 'Le avisamos al taller',
    withdraw: 'Retirar propuesta',
  },
  samePerson: {
    question: '¿Es la misma persona?',
    samePlate:
      'Ya tienes un cliente con esta placa. No vinculamos nada hasta que respondas.',
    samePhone:
      'Ya tienes un cliente con este celular. No vinculamos nada hasta que respondas.',
    inApp: 'Pidió la cita',
    inBook: 'Tu cliente',
    same: 'Sí, es la misma persona',
    different: 'No, es otra persona',
    add: 'Guardar en Clientes',
    soldTitle: '¿La moto cambió de dueño?',
    soldBody:
      '{{plate}} está a nombre de {{name}}. Si la traspasas, sus órdenes anteriores no cambian.',
    sold: 'Sí, traspasarla',
    notSold: 'No, guardar solo a la persona',
    filed: 'Quedó en tus clientes',
  },
  mine: {
    title: 'Mis citas',
    findWorkshop: 'Buscar un taller',
    upcoming: {
      name: 'Próximas',
      emptyTitle: 'No tienes citas próximas',
      emptyBody: 'Elige un taller y pide la hora que te sirva.',
    },
    past: {
      name: 'Pasadas',
      emptyTitle: 'Aún no tienes citas pasadas',
      emptyBody: 'Aquí quedan las que ya pasaron y las que canceles.',
    },
  },
  agenda: {
    inbox: 'Bandeja',
    today: 'Hoy',
    day: { name: 'Día', previous: 'Día anterior', next: 'Día siguiente' },
    week: {
      name: 'Semana',
      of: 'Semana del\n{{day}}',
      fromMonday: 'Ver desde el lunes',
      previous: 'Semana anterior',
      next: 'Semana siguiente',
    },
    free: 'Libre',
    bookAt: 'Libre: {{when}}',
    booked_one: '{{count}} cita',
    booked_other: '{{count}} citas',
    requested_one: '{{count}} solicitud',
    requested_other: '{{count}} solicitudes',
    freeSlots_one: '{{count}} turno libre',
    freeSlots_other: '{{count}} turnos libres',
    cancelled: 'Canceladas',
    emptyTitle: 'Sin citas ni turnos libres',
    emptyBody: 'Usa las flechas o toca la fecha para ver otro día.',
  },
  inbox: {
    waiting: 'Solicitudes de cita',
    inquiries: 'Consultas sin responder',
    proposed: 'Esperan al cliente',
    expired: 'Vencidas en los últimos días',
    emptyTitle: 'Estás al día',
    emptyBody:
      'Aquí llegan las solicitudes de cita y las consultas del directorio.',
  },
  inquiries: {
    name: 'Consultas',
    emptyTitle: 'Aún no hay consultas',
    emptyBody: {
      owner: 'Pregúntale a un taller por un precio o un repuesto.',
      workshop: 'Aquí quedan todas las que te escriban desde el directorio.',
    },
  },
  waiting: {
    requests_one: '{{count}} cita por confirmar',
    requests_other: '{{count}} citas por confirmar',
    inquiries_one: '{{count}} consulta por responder',
    inquiries_other: '{{count}} consultas por responder',
  },
  ofCustomer: {
    title: 'Citas',
    none: 'Aún no tiene citas.',
    earlier: 'Ver citas anteriores',
  },
  // A time ends in a full stop of its own: 9:00 a. m.
  whatsApp: {
    owner: {
      greeting: 'Hola, soy {{owner}}.',
      requested:
        'Les pedí por Guaya una cita para el {{when}} ¿Me pueden atender?',
      proposed: 'Les escribo por la hora que me propusieron: {{when}}',
      confirmed: 'Les escribo por mi cita del {{when}}',
      cancelled: 'Les escribo por la cita cancelada del {{when}}',
      past: 'Les escribo por la cita que tenía el {{when}}',
    },
    workshop: {
      greeting: 'Hola, {{owner}}. Te escribimos de {{workshop}}.',
      requested: 'Recibimos tu solicitud de cita para el {{when}}',
      proposed: 'Te proponemos otra hora para tu cita: {{when}} ¿Te sirve?',
      confirmed:
        'Tu cita está confirmada para el {{when}} Te esperamos en {{address}}.',
      cancelled: 'Tu cita del {{when}} quedó cancelada. ¿Agendamos otra?',
      past: 'Es por tu cita del {{when}}',
    },
  },
};

export const appointmentsErrors = {
  timeNotChosen: 'Elige una hora.',
  motorcycleNotChosen: 'Elige una moto.',
  tooManyPending:
    'Ya tienes {{limit}} solicitudes pendientes en este taller. Espera la respuesta o cancela una.',
  appointmentChanged: 'Esta cita cambió. Revisa cómo quedó.',
  requestExpired: 'La hora de esta solicitud ya pasó. Propón otra.',
  proposalGone: 'Esa hora ya no está propuesta.',
  sameTime: 'La cita ya está a esa hora. Elige otra.',
  nobodyToAsk: 'Este cliente no usa la app. Acuerda primero la hora.',
  appointmentStillAhead: 'Aún no es la hora de esta cita.',
};
