export const team = {
  title: 'Team',
  mechanic: 'Mechanic',
  mechanics: 'Mechanics',
  emptyTitle: 'You have no mechanics yet',
  emptyBody:
    'Invite them so that you can assign them orders. You decide what each may see and do.',
  active: 'Active',
  inactive: 'Deactivated',
  permissionsTitle: 'Permissions',
  always: 'They can always work on their orders and read the inventory.',
  permissions: {
    canEditInventory: {
      label: 'Edit inventory',
      caption: 'Adds, changes and imports items and suppliers, and sees costs.',
    },
    canSeeIncome: {
      label: 'See income',
      caption: 'Sees what the workshop has taken today and this month.',
    },
    canManageAppointments: {
      label: 'Agenda and inquiries',
      caption:
        'Answers requests and inquiries, books appointments, and finds and registers customers.',
    },
    canCreateOrders: {
      label: 'Create orders',
      caption: 'Also finds and registers customers and motorcycles.',
    },
  },
  deactivate: 'Deactivate',
  deactivateTitle: 'Deactivate {{name}}?',
  deactivateBody:
    'They lose access to the workshop at once. Their orders stay, and you can assign them to someone else.',
  inactiveBody: 'This account is deactivated and cannot enter the workshop.',
  reactivate: 'Reactivate',
  remove: 'Remove from the team',
  removeTitle: 'Remove {{name}}?',
  removeBody:
    'Their account is deleted for good, with any changes that their phone has not sent. Their orders stay, without their name. To keep it on them, deactivate instead.',
  invite: {
    open: 'Invite a mechanic',
    code: 'Invite code',
    validity: 'It works once, and expires on {{day}}.',
    how: 'The mechanic opens Guaya, taps “{{button}}” and types it. Once in, they appear in your team.',
    share: 'Send invite',
    copy: 'Copy code',
    copied: 'Code copied',
    unused: 'Unused invites',
    expires: 'Expires on {{day}}',
    revoke: 'Revoke invite',
    revokeTitle: 'Revoke this invite?',
    revokeBody: 'Nobody will be able to join with its code.',
    revoked: 'Invite revoked',
    message:
      '{{name}} invites you to their workshop on Guaya. Open the app, tap “{{button}}” and type {{code}}. It expires on {{day}}.',
  },
  join: {
    title: 'Join your workshop',
    subtitle: 'Create your mechanic’s account',
    codeHint: 'Whoever runs the workshop gives it to you.',
    submit: 'Join the workshop',
  },
};
