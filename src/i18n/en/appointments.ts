export const appointments = {
  title: 'Appointment',
  reason: 'Reason',
  todayIs: 'Today, {{day}}',
  tomorrowIs: 'Tomorrow, {{day}}',
  erasedPerson: 'Erased customer',
  personErased: 'This person’s details have been erased.',
  workshopLeft: '{{name}} no longer uses Guaya.',
  accept: 'Accept',
  confirmed: 'Appointment confirmed',
  markDone: 'Mark done',
  reminder: 'Your appointment is in an hour: {{time}}',
  notConfirmedYet:
    'It is not confirmed yet. We will tell you when the workshop answers.',
  wentToAnother:
    'That time went to someone else. Wait for the workshop to propose another, or cancel and book a new one.',
  withoutApp:
    'They do not follow this appointment in the app. Tell them of any change.',
  timeTaken: 'That time is taken. Propose another.',
  rivals_one:
    'Someone else asked for this same time. If you accept, we offer them the next free one.',
  rivals_other:
    '{{count}} others asked for this same time. If you accept, we offer them the next free ones.',
  stages: {
    requested: 'Not confirmed',
    proposed: 'Not confirmed',
    expired: 'Expired',
    confirmed: 'Confirmed',
    declined: 'Declined',
    done: 'Done',
    cancelled: 'Cancelled',
    noShow: 'No-show',
  },
  steps: {
    reschedule: 'Propose another time',
    arrived: 'Arrived',
    openOrder: 'Open an order',
    seeOrder: 'See the order',
    bookAgain: 'Book again',
    findWorkshop: 'Find another workshop',
  },
  ended: {
    owner: {
      expired: 'The time passed before it was confirmed.',
      declined: 'The workshop cannot take this appointment.',
      byOwner: 'You cancelled this appointment.',
      byWorkshop: 'The workshop cancelled this appointment.',
      noShow: 'The workshop noted that you did not come.',
    },
    workshop: {
      expired: 'The time passed unconfirmed. You can still propose another.',
      declined: 'You declined this request.',
      byOwner: 'The customer cancelled this appointment.',
      byWorkshop: 'You cancelled this appointment.',
      noShow: 'The customer did not come.',
    },
  },
  reasons: {
    visit: [
      'Oil change',
      'Brakes',
      'Tyres',
      'General service',
      'Fault or noise',
      'Chain and sprockets',
    ],
    decline: [
      'Fully booked',
      'Part not in stock',
      'We do not offer that service',
    ],
    owner: ['I cannot come', 'Already solved', 'I will book another time'],
    workshop: ['The customer asked', 'Something came up', 'Part not in stock'],
  },
  book: {
    title: 'Book appointment',
    when: 'When?',
    what: 'What does the motorcycle need?',
    whatTheySee:
      'The workshop will see your name, your phone, the motorcycle and the reason. If it confirms, it keeps you as a customer and its services reach your history.',
    send: 'Send request',
    sent: 'Request sent',
    earlierTry: 'Your earlier try did go through, so the time is {{when}}',
  },
  counter: {
    title: 'New appointment',
    change: 'Change',
    book: 'Book appointment',
    fromInquiry:
      'Choose the time you agreed on. We confirm it in the conversation and save them among your customers.',
  },
  decline: {
    open: 'Decline',
    title: 'Decline request',
    hint: 'The customer will read this reason.',
    done: 'Request declined',
  },
  cancel: {
    title: 'Cancel appointment',
    hint: {
      owner: 'The workshop will read this reason.',
      workshop: 'A customer who uses the app will read this reason.',
    },
    done: 'Appointment cancelled',
  },
  noShow: {
    title: 'Did the customer not come?',
    consequence: 'The appointment is cancelled and noted as a no-show.',
    confirm: 'Cancel as a no-show',
  },
  reschedule: {
    open: 'New time',
    title: 'Reschedule',
    newTime: 'New time',
    agreed: 'Already agreed by phone',
    propose: 'Propose this time',
    set: 'Confirm this time',
    wasProposed: 'Proposal sent',
    wasSet: 'New time confirmed',
  },
  proposal: {
    title: { owner: 'The workshop proposes', workshop: 'Proposed time' },
    stands: 'The confirmed time stands until the new one is accepted.',
    notHeld: 'The time is only held once it is accepted.',
    accept: 'Accept this time',
    turnDown: 'It does not suit me',
    turnedDown: 'We have told the workshop',
    withdraw: 'Withdraw proposal',
  },
  samePerson: {
    question: 'Is this the same person?',
    samePlate:
      'You already have a customer with this plate. Nothing is linked until you answer.',
    samePhone:
      'You already have a customer with this phone. Nothing is linked until you answer.',
    inApp: 'Who booked',
    inBook: 'Your customer',
    same: 'Yes, the same person',
    different: 'No, someone else',
    add: 'Add to Customers',
    soldTitle: 'Has the motorcycle changed hands?',
    soldBody:
      '{{plate}} is registered to {{name}}. If you transfer it, its past orders stay as they are.',
    sold: 'Yes, transfer it',
    notSold: 'No, save only the person',
    filed: 'Saved among your customers',
  },
  mine: {
    title: 'My appointments',
    findWorkshop: 'Find a workshop',
    upcoming: {
      name: 'Upcoming',
      emptyTitle: 'No upcoming appointments',
      emptyBody: 'Choose a workshop and ask for a time that suits you.',
    },
    past: {
      name: 'Past',
      emptyTitle: 'No past appointments yet',
      emptyBody: 'Those that are over, and those you cancel, stay here.',
    },
  },
  agenda: {
    inbox: 'Inbox',
    today: 'Today',
    day: { name: 'Day', previous: 'Previous day', next: 'Next day' },
    week: {
      name: 'Week',
      of: 'Week of\n{{day}}',
      fromMonday: 'Show from Monday',
      previous: 'Previous week',
      next: 'Next week',
    },
    free: 'Free',
    bookAt: 'Free: {{when}}',
    booked_one: '{{count}} appointment',
    booked_other: '{{count}} appointments',
    requested_one: '{{count}} request',
    requested_other: '{{count}} requests',
    freeSlots_one: '{{count}} free slot',
    freeSlots_other: '{{count}} free slots',
    cancelled: 'Cancelled',
    emptyTitle: 'No appointments or free slots',
    emptyBody: 'Use the arrows or tap the date to see another day.',
  },
  inbox: {
    waiting: 'Appointment requests',
    inquiries: 'Open inquiries',
    proposed: 'Waiting for the customer',
    expired: 'Recently expired',
    emptyTitle: 'You are up to date',
    emptyBody:
      'Appointment requests and inquiries from the directory arrive here.',
  },
  inquiries: {
    name: 'Inquiries',
    emptyTitle: 'No inquiries yet',
    emptyBody: {
      owner: 'Ask a workshop about a price or a part.',
      workshop: 'All those sent to you from the directory stay here.',
    },
  },
  waiting: {
    requests_one: '{{count}} request to confirm',
    requests_other: '{{count}} requests to confirm',
    inquiries_one: '{{count}} inquiry to answer',
    inquiries_other: '{{count}} inquiries to answer',
  },
  ofCustomer: {
    title: 'Appointments',
    none: 'No appointments yet.',
    earlier: 'See earlier appointments',
  },
  // A time ends in a full stop of its own: 9:00 a. m.
  whatsApp: {
    owner: {
      greeting: 'Hello, this is {{owner}}.',
      requested:
        'I asked on Guaya for an appointment on {{when}} Can you take it?',
      proposed: 'I am writing about the time you proposed: {{when}}',
      confirmed: 'I am writing about my appointment on {{when}}',
      cancelled: 'I am writing about the cancelled appointment of {{when}}',
      past: 'I am writing about the appointment I had on {{when}}',
    },
    workshop: {
      greeting: 'Hello, {{owner}}. This is {{workshop}}.',
      requested: 'We got your request for an appointment on {{when}}',
      proposed:
        'We propose another time for your appointment: {{when}} Does it suit you?',
      confirmed:
        'Your appointment is confirmed for {{when}} See you at {{address}}.',
      cancelled:
        'Your appointment of {{when}} is cancelled. Shall we book another?',
      past: 'It is about your appointment of {{when}}',
    },
  },
};
