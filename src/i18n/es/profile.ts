export const profile = {
  title: 'Mi perfil',
  roles: {
    owner: 'Motociclista',
    admin: 'Administrador',
    mechanic: 'Mecánico',
  },
  sections: { workshop: 'Mi taller', road: 'En la vía', settings: 'Ajustes' },
  rows: {
    Inventory: {
      title: 'Inventario',
      caption: 'Repuestos, proveedores e importación',
    },
    Team: { title: 'Equipo', caption: 'Mecánicos y sus permisos' },
    WorkshopProfile: {
      title: 'Perfil del taller',
      caption: 'Dirección, horario y directorio',
    },
    BookingRules: {
      title: 'Capacidad y citas',
      caption: 'Motos a la vez y confirmación',
    },
    ClosedDates: { title: 'Días de cierre', caption: 'Festivos y vacaciones' },
    Branding: { title: 'Logo y firma', caption: 'Para tus recibos' },
    SavedReplies: {
      title: 'Respuestas guardadas',
      caption: 'Lo que respondes a diario',
    },
    BlockedOwners: {
      title: 'Personas bloqueadas',
      caption: 'No pueden escribir ni pedir cita',
    },
  },
  language: 'Idioma',
  languages: { phone: 'Automático', es: 'Español', en: 'English' },
  notifications: 'Notificaciones',
  notificationsCaption: 'Citas, mensajes y recordatorios',

  version: 'Guaya, versión {{version}}',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión ahora?',
  signOutUnsent_one:
    '{{count}} cambio está solo en este teléfono. Se enviará si vuelves a entrar aquí antes de {{days}} días.',
  signOutUnsent_other:
    '{{count}} cambios están solo en este teléfono. Se enviarán si vuelves a entrar aquí antes de {{days}} días.',
  signOutOffline:
    'No podrás volver a iniciar sesión ni ver tus datos hasta que vuelva la señal.',
  signOutAnyway: 'Cerrar de todos modos',
  email: {
    title: 'Cambiar correo',
    current: 'Hoy inicias sesión con {{email}}.',
    new: 'Correo nuevo',
    changed: 'Correo cambiado',
  },
  password: {
    title: 'Cambiar contraseña',
    current: 'Contraseña actual',
    new: 'Contraseña nueva',
    signsOut: 'Se cerrará tu sesión en los demás teléfonos.',
    changed: 'Contraseña cambiada',
  },
  close: {
    title: 'Eliminar cuenta',
    final: 'Esto no se puede deshacer.',
    goes: 'Qué se elimina',
    stays: 'Qué se conserva',
    exportFirst: 'Exportar clientes primero',
    confirm: 'Eliminar mi cuenta',
    done: 'Tu cuenta fue eliminada',
    owner: {
      goes: 'Tu cuenta, tus motos, su historial, tus consultas y tus chats con el asesor. Tus próximas citas se cancelan.',
      stays:
        'Cada taller conserva sus órdenes, sus citas y su propia ficha de cliente, sin vínculo con tu cuenta. Puedes pedirle que borre la ficha.',
    },
    mechanic: {
      goes: 'Tu cuenta y tu acceso al taller.',
      stays: 'Tus órdenes quedan en el taller, sin asignar.',
    },
    admin: {
      goes: 'Tu cuenta, los datos personales de tus clientes, las consultas, el inventario, los proveedores, los recibos, el logo y la firma. El taller se cierra y sale del directorio, su equipo se desactiva y sus citas se cancelan.',
      stays:
        'Los valores de las órdenes, sin el nombre ni la placa del cliente. Cada motociclista conserva sus servicios y citas, con el nombre y la dirección del taller.',
    },
  },
};

export const profileErrors = {
  wrongPassword: 'Esa no es tu contraseña.',
  passwordNeeded: 'Escribe tu contraseña para cambiar el correo.',
  passwordUnchanged: 'Elige una contraseña distinta de la actual.',
  emailOfAnother: 'Otra cuenta ya tiene este correo.',
};
