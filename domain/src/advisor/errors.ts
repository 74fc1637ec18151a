export const advisorErrors = {
  advisorNotConfigured:
    'The advisor is not set up on this server. Ask a workshop instead.',
  advisorLimitReached:
    'You have used your {{limit}} messages for today. Ask again tomorrow.',
  advisorStillAnswering:
    'The advisor is still answering this message. Wait a few seconds.',
  advisorTimedOut: 'The advisor took too long to answer.',
  advisorFailed: 'The advisor could not answer.',
};
