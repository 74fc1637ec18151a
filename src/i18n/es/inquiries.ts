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
  statuses: { open: 'Sin responder', answered: 'Respondida' },
  book: { owner: 'Pedir cita', workshop: 'Agendar cita' },
  booked: 'Te agendamos la cita para el {{when}}',
  deleted: {
    title: 'Esta consulta ya no existe',
    body: {
      owner: 'El taller ya no usa Guaya.',
      workshop: 'Quien la envió eliminó su cuenta.',
    },
  },
  whatsApp: {
    owner: 'Hola, soy {{owner}}. Les escribí por Guaya: «{{message}}»',
    workshop:
      'Hola, {{owner}}. Te escribimos de {{workshop}} por tu consulta en Guaya: «{{message}}»',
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
  inquiryFull:
    'Esta conversación llegó a {{limit}} mensajes. Llama o empieza otra consulta.',
};
