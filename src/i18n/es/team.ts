export const team = {
  title: 'Equipo',
  mechanic: 'Mecánico',
  mechanics: 'Mecánicos',
  emptyTitle: 'Aún no tienes mecánicos',
  emptyBody:
    'Invítalos para asignarles órdenes. Tú decides qué puede ver y hacer cada uno.',
  active: 'Activo',
  inactive: 'Desactivado',
  permissionsTitle: 'Permisos',
  always: 'Siempre puede trabajar en sus órdenes y consultar el inventario.',
  permissions: {
    canEditInventory: {
      label: 'Editar inventario',
      caption:
        'Agrega, cambia e importa repuestos y proveedores, y ve los costos.',
    },
    canSeeIncome: {
      label: 'Ver ingresos',
      caption: 'Ve lo que ha ingresado al taller hoy y este mes.',
    },
    canManageAppointments: {
      label: 'Agenda y consultas',
      caption:
        'Responde solicitudes y consultas, agenda citas, y busca y registra clientes.',
    },
    canCreateOrders: {
      label: 'Crear órdenes',
      caption: 'También busca y registra clientes y motos.',
    },
  },
  deactivate: 'Desactivar',
  deactivateTitle: '¿Desactivar a {{name}}?',
  deactivateBody:
    'Perderá el acceso al taller de inmediato. Sus órdenes se conservan y puedes asignárselas a alguien más.',
  inactiveBody: 'Esta cuenta está desactivada y no puede entrar al taller.',
  reactivate: 'Reactivar',
  remove: 'Quitar del equipo',
  removeTitle: '¿Quitar a {{name}}?',
  removeBody:
    'Su cuenta se elimina para siempre, con los cambios que su teléfono no haya enviado. Sus órdenes quedan sin su nombre. Si quieres conservarlo, mejor desactiva la cuenta.',
  invite: {
    open: 'Invitar a un mecánico',
    code: 'Código de invitación',
    validity: 'Sirve una sola vez y vence el {{day}}.',
    how: 'El mecánico abre Guaya, toca «{{button}}» y lo escribe. Cuando entre, aparecerá en tu equipo.',
    share: 'Enviar invitación',
    copy: 'Copiar código',
    copied: 'Código copiado',
    unused: 'Invitaciones sin usar',
    expires: 'Vence el {{day}}',
    revoke: 'Anular invitación',
    revokeTitle: '¿Anular esta invitación?',
    revokeBody: 'Nadie podrá unirse con su código.',
    revoked: 'Invitación anulada',
    message:
      '{{name}} te invita a su taller en Guaya. Abre la app, toca «{{button}}» y escribe {{code}}. Vence el {{day}}.',
  },
  join: {
    title: 'Únete a tu taller',
    subtitle: 'Crea tu cuenta de mecánico',
    codeHint: 'Te lo da quien administra el taller.',
    submit: 'Unirme al taller',
  },
};

export const teamErrors = {
  tooManyInvites:
    'Tienes {{limit}} invitaciones sin usar. Anula alguna primero.',
  formerPasswordNeeded:
    'Este correo ya tuvo una cuenta de mecánico. Escribe la contraseña de esa cuenta, o usa otro correo.',
  inviteInvalid:
    'Este código no existe, ya se usó o venció. Pide otro en tu taller, o inicia sesión si ya te uniste.',
};
