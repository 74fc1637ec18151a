export const advisor = {
  leftToday_one: 'Te queda {{count}} mensaje hoy',
  leftToday_other: 'Te quedan {{count}} mensajes hoy',
  disclaimer:
    'Es una IA y puede equivocarse. Sus consejos no reemplazan a un mecánico.',
  offline: 'El asesor no funciona sin conexión. Puedes leer lo anterior.',
  write: 'Escribe tu pregunta',
  thinking: 'El asesor está pensando…',
  earlier: 'Preguntas anteriores',
  newestFirst: 'Las más recientes primero',
  noneEarlier: 'No hay preguntas anteriores',
  allInChat: 'Todo lo que has preguntado está en el chat.',
  emptyTitle: '¿Qué le pasa a tu moto?',
  emptyBody:
    'Pregunta por una falla o un mantenimiento. Agrega tu moto y el asesor la tendrá en cuenta.',
  emptyBodyAbout:
    'Pregunta por una falla o un mantenimiento. El asesor conoce el kilometraje y el historial de tu {{brand}} {{model}}.',
  starters: ['No prende', '¿Qué mantenimiento le toca?', 'Le suena la cadena'],
};

export const advisorErrors = {
  advisorNotConfigured:
    'El asesor no está activado en este servidor. Pregúntale a un taller.',
  advisorLimitReached:
    'Ya usaste tus {{limit}} mensajes de hoy. Vuelve a preguntar mañana.',
  advisorStillAnswering:
    'El asesor aún está respondiendo este mensaje. Espera unos segundos.',
  advisorTimedOut: 'El asesor tardó demasiado en responder.',
  advisorFailed: 'El asesor no pudo responder.',
};
