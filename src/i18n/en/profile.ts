export const profile = {
  title: 'Profile',
  roles: { owner: 'Owner', admin: 'Workshop admin', mechanic: 'Mechanic' },
  sections: {
    workshop: 'My workshop',
    road: 'On the road',
    settings: 'Settings',
  },
  rows: {
    Inventory: { title: 'Inventory', caption: 'Parts, suppliers and import' },
    Team: { title: 'Team', caption: 'Mechanics and their permissions' },
    WorkshopProfile: {
      title: 'Workshop profile',
      caption: 'Address, hours and directory',
    },
    BookingRules: {
      title: 'Capacity and booking',
      caption: 'Motorcycles at a time, confirming',
    },
    ClosedDates: { title: 'Closed dates', caption: 'Holidays and time off' },
    Branding: { title: 'Logo and signature', caption: 'For your receipts' },
    SavedReplies: {
      title: 'Saved replies',
      caption: 'What you answer every day, one tap away',
    },
    BlockedOwners: {
      title: 'Blocked riders',
      caption: 'Who cannot write or book in the app',
    },
  },
  language: 'Language',
  languages: { phone: 'Automatic', es: 'Español', en: 'English' },
  notifications: 'Notifications',
  notificationsCaption: 'Appointments, messages and reminders',

  version: 'Guaya, version {{version}}',
  signOut: 'Sign out',
  signOutTitle: 'Sign out now?',
  signOutUnsent_one:
    '{{count}} change is only on this phone. It is sent if you sign in here again within {{days}} days.',
  signOutUnsent_other:
    '{{count}} changes are only on this phone. They are sent if you sign in here again within {{days}} days.',
  signOutOffline:
    'You cannot sign in again or see your data until the signal returns.',
  signOutAnyway: 'Sign out anyway',
  email: {
    title: 'Change e-mail',
    current: 'You now sign in with {{email}}.',
    new: 'New e-mail',
    changed: 'E-mail changed',
  },
  password: {
    title: 'Change password',
    current: 'Current password',
    new: 'New password',
    signsOut: 'You will be signed out on your other phones.',
    changed: 'Password changed',
  },
  close: {
    title: 'Delete account',
    final: 'This cannot be undone.',
    goes: 'What is deleted',
    stays: 'What is kept',
    exportFirst: 'Export customers first',
    confirm: 'Delete my account',
    done: 'Your account has been deleted',
    owner: {
      goes: 'Your account, your motorcycles, their history, your inquiries and your chats with the advisor. Your upcoming appointments are cancelled.',
      stays:
        'Each workshop keeps its orders, its appointments and its own customer record, with no link to your account. You can ask it to erase that record.',
    },
    mechanic: {
      goes: 'Your account and your access to the workshop.',
      stays: 'Your orders stay with the workshop, unassigned.',
    },
    admin: {
      goes: 'Your account, your customers’ personal data, the inquiries, the inventory, the suppliers, the receipts, the logo and the signature. The workshop closes and leaves the directory, its team is deactivated and its appointments are cancelled.',
      stays:
        'The orders’ amounts, without the customer’s name or plate. Each owner keeps their services and appointments, with the workshop’s name and address.',
    },
  },
};
