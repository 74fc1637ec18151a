export const inquiries = {
  title: 'Inquiry',
  send: 'Send inquiry',
  question: 'What would you like to ask?',
  example: 'For example: how much is a new chain and sprockets?',
  whatTheySee:
    'The workshop will see your name, your phone and the motorcycle you choose. If it books you an appointment, it keeps you as a customer and its services reach your history.',
  write: 'Write a message',
  unread: 'New',
  fromMe: 'You: {{text}}',
  statuses: { open: 'Open', answered: 'Answered', settled: 'Settled' },
  settle: 'Mark as settled',
  reopen: 'Put back in the inbox',
  bookAnother: {
    owner: 'Book another appointment',
    workshop: 'Book another appointment',
  },
  book: { owner: 'Book appointment', workshop: 'Book appointment' },
  booked: 'We have booked you in for {{when}}',
  deleted: {
    title: 'This inquiry is gone',
    body: {
      owner: 'The workshop no longer uses Guaya, or has erased your data.',
      workshop:
        'The person who sent it deleted their account, or their data was erased.',
    },
  },
  whatsApp: {
    owner: 'Hello, this is {{owner}}. I wrote to you on Guaya: “{{message}}”',
    workshop:
      'Hello, {{owner}}. This is {{workshop}}, about your inquiry on Guaya: “{{message}}”',
  },
  savedReplies: {
    title: 'Saved replies',
    add: 'Add a reply',
    new: 'New reply',
    edit: 'Edit reply',
    text: 'Reply',
    example: 'For example: an oil change is $ 45.000 and takes 20 minutes.',
    delete: 'Delete reply',
    deleteBody: 'It goes for the whole team. Messages already sent stay.',
    emptyTitle: 'No saved replies yet',
    emptyBody:
      'Save your prices, directions and usual answers. Your whole team finds them above the message box.',
  },
  blocking: {
    title: 'Blocked riders',
    since: 'Since {{day}}',
    blocked: '{{name}} is blocked.',
    unblocked: '{{name}} can write and book again.',
    emptyTitle: 'Nobody is blocked',
    emptyBody:
      'If someone floods you with messages or requests, block them from their inquiry or appointment.',
    block: {
      button: 'Block this rider',
      question: 'Block {{name}}?',
      consequence:
        'They can no longer write to you or ask for appointments in the app, and their inquiries leave the inbox. Their appointments and requests stay. You can unblock them from the Menu.',
      confirm: 'Block',
    },
    unblock: {
      button: 'Unblock',
      question: 'Unblock {{name}}?',
      consequence: 'They can write to you and ask for appointments again.',
      confirm: 'Yes, unblock',
    },
  },
  quickReplies: {
    owner: ['Thank you!', 'How much is it?', 'How long does it take?'],
    workshop: [
      'Yes, gladly.',
      'Bring it in and we will check it.',
      'Book a time here in the app.',
      'We do not offer that service.',
    ],
  },
};
