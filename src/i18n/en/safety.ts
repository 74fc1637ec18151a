export const safety = {
  emergency: 'Emergency',
  emergencyCaption: 'Call 123 and send your location',
  call: 'Call 123',
  callCaption: 'National emergency line, free',
  location: {
    title: 'Your location',
    send: 'Send location',
    copy: 'Copy the message',
    copied: 'Message copied',
    lookAgain: 'Update location',
    doesNotAlert:
      'Sending it does not alert 123: it reaches only whoever you pick.',
    age: 'From {{age}} ago',
    oldAge: 'From {{age}} ago. If you have moved, say where you are.',
    noFix: {
      searching:
        'Finding your location. Sent now, the message has no coordinates.',
      settled: 'GPS is not answering. The message will have no coordinates.',
      denied:
        'Without location permission, the message will have no coordinates.',
      blocked:
        'Allow location in the settings, or the message will have no coordinates.',
    },
    text: 'I need help. My location ({{when}}): {{coordinates}}\n{{link}}',
    textWithoutFix: 'I need help and cannot send my location. Please call me.',
  },
  posts: {
    title: 'On the highway',
    find: 'Find the nearest reference post: a green sign with the letters PR.',
    sample: 'Sample post: PR 47, 4503',
    upper: 'In this example, the upper number is the kilometre: 47.',
    lower: 'The lower one is the road: route 45, section 03.',
    tell: 'When you call, give both numbers, how far you are from the post and where you were heading.',
    highwayPolice: 'Highway police: dial #767 from your mobile.',
  },
  guides: 'Guides',
  guidesTitle: 'Rules and accident guide',
  worksOffline: 'They work offline',
  rules: 'Rules',
  accident: {
    title: 'Accident guide',
    summary: 'What to do, step by step',
    question: 'Anyone injured?',
    injured: 'Yes, or unsure',
    damageOnly: 'No, damage only',
  },
  citation_one: '{{law}}, art. {{articles}}',
  citation_other: '{{law}}, arts. {{articles}}',
  practicalAdvice: 'Practical advice',
  textDate: '{{law}}: text as of {{date}}.',
  notLegalAdvice:
    'This is a summary, not legal advice. The law may have changed.',
};
