export const offerFamilies = ['A', 'B'] as const;
export type OfferFamily = (typeof offerFamilies)[number];

export const CODE_LENGTH = 6;
export const CODE_PATTERN = new RegExp(`^\\d{${CODE_LENGTH}}$`);
export const CODE_LIFETIME_MINUTES = 5;

export const PASSWORD_MAX_LENGTH = 200;

/** Stored with each consent. Change it whenever the wording in the app's `ConsentField` changes. */
export const CONSENT_VERSION = '1';

export function meetsPasswordRule(password: string): boolean {
  return password.length >= 8 && /\d/.test(password);
}
