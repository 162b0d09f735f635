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
  // High, because a mobile network puts many honest users behind one address.
  codesPerAddress: { count: 2000, seconds: HOUR },
  wrongPasswordsPerAddress: { count: 1000, seconds: 15 * MINUTE },
} satisfies Record<string, Limit>;

export type Limits = typeof defaultLimits;
