/** What the other side did. Each raises one notification. */
export const NOTICE_KINDS = [
  'appointmentRequested',
  'appointmentConfirmed',
  'appointmentDeclined',
  'appointmentCancelled',
  'appointmentMoved',
  'timeProposed',
  'proposalAccepted',
  'proposalRejected',
  'proposalWithdrawn',
  'appointmentChangeRequested',
  'appointmentBooked',
  'appointmentRebooked',
  'timeTaken',
  'workshopClosed',
  'inquiryMessage',
  'orderReady',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];
