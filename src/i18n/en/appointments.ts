import { agenda } from './agenda';

export const appointments = {
  title: 'Appointment',
  reason: 'Reason',
  todayIs: 'Today, {{day}}',
  tomorrowIs: 'Tomorrow, {{day}}',
  erasedPerson: 'Erased customer',
  personErased: 'This person’s details have been erased.',
  workshopLeft: '{{name}} no longer uses Guaya.',
  confirmed: 'Appointment confirmed',
  markDone: 'Mark done',
  reminder: 'Your appointment is in an hour: {{time}}',
  notConfirmedYet:
    'It is not confirmed yet. We will tell you when the workshop answers.',
  withoutApp:
    'Guaya sends them no notices of this appointment. If it changes, call or write to them.',
  undo: 'Undo',
  received: {
    withOrder: 'They came, and their order was opened.',
    withoutOrder: 'They came. No order is open for it.',
  },
  conflicts: {
    owner: {
      closed:
        'The workshop is now closed at that time. Change the time or write to them.',
      proposalClosed:
        'The workshop is now closed at the proposed time. Choose another.',
      taken: 'That time went to someone else. Choose another.',
      turnedDown: 'The workshop cannot do {{when}}',
    },
    workshop: {
      closed: 'The workshop is now closed at that time. Propose another.',
      proposalClosed:
        'The workshop is now closed at the proposed time. Propose another.',
      taken: 'That time is taken. Propose another.',
      turnedDown: 'The customer turned down {{when}}',
    },
    turnedDownByMe: 'You turned down {{when}}',
    overCapacity: 'That time has more appointments than you receive at once.',
  },
  transferred: {
    title: 'The motorcycle has another owner',
    body: 'The appointment is for {{name}}, but {{plate}} is now registered to {{holder}}.',
    forHolder: 'Open the order for {{name}}',
    otherMotorcycle: 'They brought another motorcycle',
  },
  slots: {
    today: 'Today',
    morning: 'Morning',
    afternoon: 'Afternoon',
    night: 'Evening',
    none: 'No free times are left on this day',
    dayWithout: '{{name}}, no free times',
    gone: 'That time is no longer free. These are the nearest:',
    goTo: 'See {{day}}',
    clash:
      'You already asked {{name}} for this same time with this motorcycle.',
  },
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
    closed: 'Workshop closed',
  },
  steps: {
    accept: 'Accept',
    changeTime: 'Change the time',
    cameEarly: 'Came early',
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
    take: 'Book this time',
    sent: 'Request sent',
    updated: 'You had already asked for that time. We updated the reason.',
    earlierTry: 'Your earlier try did go through, so the time is {{when}}',
  },
  counter: {
    title: 'New appointment',
    change: 'Change',
    book: 'Book appointment',
    sendConfirmation: 'Confirm it on WhatsApp',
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
    open: 'Cancel',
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
    open: 'Another time',
    title: { owner: 'Change the time', workshop: 'Reschedule' },
    newTime: 'New time',
    agreed: 'Already agreed by phone',
    propose: { owner: 'Ask for this time', workshop: 'Propose this time' },
    set: 'Confirm this time',
    wasProposed: 'Proposal sent',
    wasEdited: 'Change saved',
    wasSet: 'New time confirmed',
  },
  proposal: {
    // By who reads it, then by who proposed.
    title: {
      owner: {
        workshop: 'The workshop proposes',
        owner: 'You asked for another time',
      },
      workshop: { workshop: 'Proposed time', owner: 'Asks to change the time' },
    },
    stands: 'The confirmed time stands until the new one is accepted.',
    notHeld: 'The time is only held once it is accepted.',
    accept: 'Accept this time',
    turnDown: { owner: 'It does not suit me', workshop: 'Do not move' },
    turnedDown: {
      owner: 'We have told the workshop',
      workshop: 'We have told the customer',
    },
    withdraw: 'Withdraw proposal',
  },
  samePerson: {
    question: 'Is this the same person?',
    alert: '{{name}}: is it the same person?',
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
  agenda,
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
    reminder:
      'A reminder of your appointment tomorrow at {{time}} See you at {{address}}.',
    reminderWithPlate:
      'A reminder of your appointment tomorrow at {{time}}, for motorcycle {{plate}}. See you at {{address}}.',
    owner: {
      greeting: 'Hello, this is {{name}}.',
      change:
        'I asked on Guaya to move my appointment to {{when}} Can you take it?',
      closed: 'I see that you will be closed on {{when}} When can you take me?',
      requested:
        'I asked on Guaya for an appointment on {{when}} Can you take it?',
      proposed: 'I am writing about the time you proposed: {{when}}',
      confirmed: 'I am writing about my appointment on {{when}}',
      cancelled: 'I am writing about the cancelled appointment of {{when}}',
      past: 'I am writing about the appointment I had on {{when}}',
    },
    workshop: {
      greeting: 'Hello, {{firstName}}. This is {{workshop}}.',
      change: 'We saw that you want to move your appointment to {{when}}',
      closed:
        'We are sorry, we cannot take you on {{when}} Shall we find another time?',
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
