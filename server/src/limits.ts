export interface Limit {
  count: number;
  seconds: number;
}

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

export const defaultLimits = {
  codesPerRecipient: { count: 5, seconds: HOUR },
  wrongCodesPerRecipient: { count: 10, seconds: DAY },
  wrongPasswordsPerGuesser: { count: 10, seconds: 15 * MINUTE },
  wrongPasswordsPerUser: { count: 5, seconds: 15 * MINUTE },
  revealsPerUser: { count: 30, seconds: HOUR },
  chatMessagesPerUser: { count: 60, seconds: MINUTE },
  spreadsheetsPerUser: { count: 120, seconds: HOUR },
  topUpsPerUser: { count: 60, seconds: HOUR },
  unpaidTopUpsPerUserOrLine: { count: 10, seconds: DAY },
  invoiceSendsPerCompany: { count: 200, seconds: DAY },
  // High, because a mobile network puts many honest users behind one address.
  codesPerAddress: { count: 2000, seconds: HOUR },
  networkSignInsPerAddress: { count: 2000, seconds: 15 * MINUTE },
  wrongPasswordsPerAddress: { count: 1000, seconds: 15 * MINUTE },
} satisfies Record<string, Limit>;

export type Limits = typeof defaultLimits;
