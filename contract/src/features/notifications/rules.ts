export const notificationTypes = [
  'threshold',
  'roamingData',
  'overdueInvoice',
  'invalidPayment',
  'poolLow',
  'poolExhausted',
  'fixedActivated',
  'orderDecided',
  'bulkChangeDecided',
  'topUpRejected',
  'simLost',
  'agentReply',
  'promotion',
] as const;
export type NotificationType = (typeof notificationTypes)[number];

export const thresholdMetrics = ['data', 'minutes', 'sms'] as const;
export type ThresholdMetric = (typeof thresholdMetrics)[number];

export const thresholdPercents = [80, 100] as const;
export type ThresholdPercent = (typeof thresholdPercents)[number];

/** What the stream can report as changed. `lines` is their credit, plans, orders and top-ups. */
export const subjects = ['lines', 'usage', 'invoices', 'fixedLines', 'company'] as const;
export type Subject = (typeof subjects)[number];

/** A stream is never silent for longer, so a client can tell a dead one from a quiet one. */
export const HEARTBEAT_MS = 20_000;
