export const advisor = {
  leftToday_one: '{{count}} message left today',
  leftToday_other: '{{count}} messages left today',
  disclaimer:
    'It is an AI and can be wrong. Its advice is not a substitute for a mechanic.',
  offline: 'The advisor does not work offline. You can read earlier messages.',
  write: 'Write your question',
  thinking: 'The advisor is thinking…',
  earlier: 'Earlier questions',
  newestFirst: 'Newest first',
  noneEarlier: 'No earlier questions',
  allInChat: 'Everything that you have asked is in the chat.',
  emptyTitle: 'What is wrong with your motorcycle?',
  emptyBody:
    'Ask about a fault or maintenance. Add your motorcycle and the advisor will take it into account.',
  emptyBodyAbout:
    'Ask about a fault or maintenance. The advisor knows the mileage and history of your {{brand}} {{model}}.',
  starters: [
    'It will not start',
    'What maintenance is due?',
    'The chain is noisy',
  ],
};
