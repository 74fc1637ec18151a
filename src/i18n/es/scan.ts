export const scan = {
  title: 'Leer placa o tarjeta',
  aim: 'Pon dentro del marco la placa o la tarjeta de propiedad',
  read: 'Tomar foto',
  type: 'Escribirla',
  torchOn: 'Prender la linterna',
  torchOff: 'Apagar la linterna',
  faults: {
    nothingSeen:
      'No se ve ninguna placa. Acércate, límpiala o prende la linterna.',
    cardBlurred:
      'La tarjeta salió borrosa. Apóyala, evita los reflejos y tócala en la pantalla para enfocar.',
  },
  check: 'Compárala con la moto y corrígela si hace falta.',
  confirm: 'Confirmar placa',
  confirmAndOrder: 'Abrir orden',
  again: 'Leer de nuevo',
  useCamera: 'Usar la cámara',
  unknown: '{{plate}} no está registrada en tu taller.',
  register: 'Registrar con su dueño',
  noCamera: {
    denied: 'Guaya no tiene permiso para usar la cámara. Escribe la placa.',
    blocked:
      'Guaya no tiene permiso para usar la cámara. Escribe la placa, o dale el permiso en los ajustes.',
    unavailable: 'La cámara no está disponible. Escribe la placa.',
  },
};
