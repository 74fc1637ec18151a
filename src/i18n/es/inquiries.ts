export const inquiries = {
  title: 'Consulta',
  send: 'Enviar consulta',
  question: '¿Qué quieres preguntar?',
  example: 'Por ejemplo: ¿cuánto vale el cambio del kit de arrastre?',
  whatTheySee:
    'El taller verá tu nombre, tu celular y la moto que elijas. Si te agenda una cita, te guarda entre sus clientes y sus servicios llegan a tu historial.',
  write: 'Escribe un mensaje',
  unread: 'Nuevo',
  fromMe: 'Tú: {{text}}',
  statuses: {
    open: 'Sin responder',
    answered: 'Respondida',
    settled: 'Resuelta',
  },
  settle: 'Marcar como resuelta',
  reopen: 'Dejar como pendiente',
  bookAnother: { owner: 'Pedir otra cita', workshop: 'Agendar otra cita' },
  book: { owner: 'Pedir cita', workshop: 'Agendar cita' },
  booked: 'Te agendamos la cita para el {{when}}',
  deleted: {
    title: 'Esta consulta ya no existe',
    body: {
      owner: 'El taller ya no usa Guaya, o borró tus datos.',
      workshop: 'Quien la envió eliminó su cuenta, o se borraron sus datos.',
    },
  },
  whatsApp: {
    owner: 'Hola, soy {{owner}}. Les escribí por Guaya: «{{message}}»',
    workshop:
      'Hola, {{owner}}. Te escribimos de {{workshop}} por tu consulta en Guaya: «{{message}}»',
  },
  savedReplies: {
    title: 'Respuestas guardadas',
    add: 'Agregar respuesta',
    new: 'Nueva respuesta',
    edit: 'Editar respuesta',
    text: 'Respuesta',
    example:
      'Por ejemplo: el cambio de aceite vale $ 45.000 y se demora 20 minutos.',
    delete: 'Eliminar respuesta',
    deleteBody:
      'Se elimina para todo el equipo. Los mensajes ya enviados quedan igual.',
    emptyTitle: 'Aún no tienes respuestas guardadas',
    emptyBody:
      'Guarda tus precios, cómo llegar y lo que más respondes. Todo tu equipo las verá sobre la casilla del mensaje.',
  },
  blocking: {
    title: 'Personas bloqueadas',
    since: 'Desde el {{day}}',
    blocked: 'El taller bloqueó a {{name}}.',
    unblocked: '{{name}} ya puede escribir y pedir cita.',
    emptyTitle: 'No has bloqueado a nadie',
    emptyBody:
      'Si alguien te llena de mensajes o solicitudes, puedes bloquearlo desde su consulta o su cita.',
    block: {
      button: 'Bloquear a esta persona',
      question: '¿Bloquear a {{name}}?',
      consequence:
        'Ya no podrá escribirte ni pedir citas por la app, y sus consultas quedan resueltas. Sus citas y solicitudes siguen igual. Puedes quitar el bloqueo desde el Menú.',
      confirm: 'Bloquear',
    },
    unblock: {
      button: 'Desbloquear',
      question: '¿Desbloquear a {{name}}?',
      consequence: 'Podrá volver a escribirte y a pedir citas.',
      confirm: 'Sí, desbloquear',
    },
  },
  quickReplies: {
    owner: ['¡Gracias!', '¿Cuánto cuesta?', '¿Cuánto se demora?'],
    workshop: [
      'Sí, con gusto.',
      'Tráela y la revisamos.',
      'Pide tu cita aquí en la app.',
      'No prestamos ese servicio.',
    ],
  },
};

export const inquiriesErrors = {
  tooManyOpenInquiries:
    'Ya tienes {{limit}} consultas sin responder en este taller. Escribe en una de ellas.',
  tooManyContacts:
    'Ya le enviaste muchos mensajes y solicitudes a este taller. Espera su respuesta o intenta de nuevo en una hora.',
  blockedByWorkshop:
    'Este taller no está recibiendo tus mensajes ni solicitudes por la app. Puedes llamarlo.',
  tooManySavedReplies:
    'Un taller puede guardar {{limit}} respuestas. Elimina una primero.',
  inquiryFull:
    'Esta conversación llegó a {{limit}} mensajes. Llama o empieza otra consulta.',
};
