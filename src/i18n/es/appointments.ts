import { agenda } from './agenda';

export const appointments = {
  title: 'Cita',
  reason: 'Motivo',
  todayIs: 'Hoy, {{day}}',
  tomorrowIs: 'Mañana, {{day}}',
  erasedPerson: 'Cliente eliminado',
  personErased: 'Los datos de esta persona fueron eliminados.',
  workshopLeft: '{{name}} ya no usa Guaya.',
  confirmed: 'Cita confirmada',
  markDone: 'Marcar como atendida',
  reminder: 'Tu cita es en una hora: {{time}}',
  notConfirmedYet:
    'Aún no está confirmada. Te avisaremos cuando el taller responda.',
  withoutApp:
    'Guaya no le envía avisos de esta cita. Si cambia, llámale o escríbele.',
  undo: 'Deshacer',
  received: {
    withOrder: 'Llegó, y su orden ya se abrió.',
    withoutOrder: 'Llegó. No tiene una orden abierta.',
  },
  conflicts: {
    owner: {
      closed:
        'El taller ahora estará cerrado a esa hora. Cambia la hora o escríbeles.',
      proposalClosed:
        'El taller ahora estará cerrado a la hora propuesta. Elige otra.',
      taken: 'Esa hora ya es de otra persona. Elige otra.',
      turnedDown: 'El taller no puede el {{when}}',
    },
    workshop: {
      closed: 'El taller ahora estará cerrado a esa hora. Propón otra.',
      proposalClosed:
        'El taller ahora estará cerrado a la hora propuesta. Propón otra.',
      taken: 'Esa hora ya está ocupada. Propón otra.',
      turnedDown: 'Al cliente no le sirve el {{when}}',
    },
    turnedDownByMe: 'Dijiste que no al {{when}}',
    overCapacity: 'A esa hora hay más citas que motos recibes a la vez.',
  },
  transferred: {
    title: 'La moto tiene otro dueño',
    body: 'La cita es de {{name}}, pero {{plate}} ahora está a nombre de {{holder}}.',
    forHolder: 'Abrir la orden para {{name}}',
    otherMotorcycle: 'Vino con otra moto',
  },
  slots: {
    today: 'Hoy',
    morning: 'En la mañana',
    afternoon: 'En la tarde',
    night: 'En la noche',
    none: 'No quedan horas libres este día',
    dayWithout: '{{name}}, sin horas libres',
    gone: 'Esa hora ya no está libre. Estas son las más cercanas:',
    goTo: 'Ver el {{day}}',
    clash: 'Ya pediste esa misma hora para esta moto en {{name}}.',
  },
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
    closed: 'Taller cerrado',
  },
  steps: {
    accept: 'Aceptar',
    changeTime: 'Cambiar la hora',
    cameEarly: 'Llegó antes',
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
    take: 'Apartar esta hora',
    sent: 'Solicitud enviada',
    updated: 'Ya habías pedido esa hora. Actualizamos el motivo.',
    earlierTry: 'Tu intento anterior sí llegó: quedó para el {{when}}',
  },
  counter: {
    title: 'Nueva cita',
    change: 'Cambiar',
    book: 'Agendar cita',
    sendConfirmation: 'Confirmarle por WhatsApp',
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
    open: 'Cancelar',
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
    title: { owner: 'Cambiar la hora', workshop: 'Reprogramar' },
    newTime: 'Nueva hora',
    agreed: 'Ya la acordamos por teléfono',
    propose: { owner: 'Pedir esta hora', workshop: 'Proponer esta hora' },
    set: 'Confirmar esta hora',
    wasProposed: 'Propuesta enviada',
    wasEdited: 'Cambio guardado',
    wasSet: 'Nueva hora confirmada',
  },
  proposal: {
    // By who reads it, then by who proposed.
    title: {
      owner: { workshop: 'Te proponen otra hora', owner: 'Pediste otra hora' },
      workshop: { workshop: 'Hora propuesta', owner: 'Pide cambiar la hora' },
    },
    stands: 'La hora confirmada sigue en pie mientras no se acepte la nueva.',
    notHeld: 'La hora solo queda apartada cuando se acepta.',
    accept: 'Aceptar esta hora',
    turnDown: { owner: 'No me sirve', workshop: 'No cambiar' },
    turnedDown: {
      owner: 'Le avisamos al taller',
      workshop: 'Le avisamos al cliente',
    },
    withdraw: 'Retirar propuesta',
  },
  samePerson: {
    question: '¿Es la misma persona?',
    alert: '{{name}}: ¿es la misma persona?',
    samePlate:
      'Ya tienes un cliente con esta placa. Su ficha no cambia hasta que respondas.',
    samePhone:
      'Ya tienes un cliente con este celular. Su ficha no cambia hasta que respondas.',
    inApp: 'Pidió la cita',
    inBook: 'Tu cliente',
    same: 'Sí, es la misma persona',
    different: 'No, es otra persona',
    add: 'Guardar en Clientes',
    soldTitle: '¿La moto cambió de dueño?',
    soldBody:
      '{{plate}} está a nombre de {{name}}. Si cambia de dueño, sus órdenes anteriores quedan igual.',
    sold: 'Sí, cambiar de dueño',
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
  agenda,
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
    reminder:
      'Te recordamos tu cita de mañana, {{time}} Te esperamos en {{address}}.',
    reminderWithPlate:
      'Te recordamos tu cita de mañana, {{time}}, para la moto {{plate}}. Te esperamos en {{address}}.',
    owner: {
      greeting: 'Hola, soy {{name}}.',
      change: 'Les pedí por Guaya pasar mi cita al {{when}} ¿Se puede?',
      closed: 'Veo que estarán cerrados el {{when}} ¿Cuándo me pueden atender?',
      requested:
        'Les pedí por Guaya una cita para el {{when}} ¿Me pueden atender?',
      proposed: 'Les escribo por la hora que me propusieron: {{when}}',
      confirmed: 'Les escribo por mi cita del {{when}}',
      cancelled: 'Les escribo por la cita cancelada del {{when}}',
      past: 'Les escribo por la cita que tenía el {{when}}',
    },
    workshop: {
      greeting: 'Hola, {{firstName}}. Te escribimos de {{workshop}}.',
      change: 'Vimos que quieres pasar tu cita al {{when}}',
      closed:
        'Qué pena, no podremos atenderte el {{when}} ¿Buscamos otra hora?',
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
  nobodyToAsk:
    'Esta cita no le aparece al cliente en Guaya. Acuerda primero la hora.',
  appointmentStillAhead: 'Aún no es la hora de esta cita.',
  slotTooSoon: 'Este taller pide más anticipación. Elige una hora más tarde.',
  alreadyBooked: 'Esta moto ya tiene cita aquí a esa hora.',
  placeGivenAway: 'Su hora ya es de otra persona. Agenda una cita nueva.',
  blockNotOnSlots: 'Elige una hora en punto o y media.',
  blockBackwards: 'El final debe ir después del inicio.',
  alreadyBlocked: 'Algunas de esas horas ya están bloqueadas.',
};
