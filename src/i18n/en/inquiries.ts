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
  statuses: { open: 'Open', answered: 'Answered' },
  book: { owner: 'Book appointment', workshop: 'Book appointment' },
  booked: 'We have booked you in for {{when}}',
  deleted: {
    title: 'This inquiry is gone',
    body: {
      owner: 'The workshop no longer uses Guaya.',
      workshop: 'The person who sent it deleted their account.',
    },
  },
  whatsApp: {
    owner: 'Hello, this is {{owner}}. I wrote to you on Guaya: “{{message}}”',
    workshop:
      'Hello, {{owner}}. This is {{workshop}}, about your inquiry on Guaya: “{{message}}”',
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
