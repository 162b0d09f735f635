const NATIONAL_NUMBER = /^(3\d{8,9}|0\d{5,10}|8\d{5,9})$/;

export function withoutSeparators(typed: string): string {
  // Contacts apps wrap a copied number in invisible direction marks.
  return typed.replace(/[\s./()\-\u2010-\u2015\u202a-\u202e]/g, '');
}

/**
 * Gives an Italian number in E.164, or null. It checks the shape alone, so that it is light
 * enough for the app and for every row of the feed; the server checks the numbering plan before
 * it sends an SMS.
 */
export function toE164(typed: string): string | null {
  // A bare 39 is a country code only on a longer number: 393 is also a mobile prefix.
  const national = withoutSeparators(typed).replace(/^(\+39|0039|39(?=\d{9}))/, '');
  return NATIONAL_NUMBER.test(national) ? `+39${national}` : null;
}

export function looksMobile(typed: string): boolean {
  return toE164(typed)?.startsWith('+393') ?? false;
}

/** Groups a number as people say it: `347 000 0000`, `02 1234 5678`. */
export function formatPhone(e164: string): string {
  return e164.replace(/^\+39/, '').replace(/^(0[26]|\d{3})(\d{3,4}?)(\d{3,4})$/, '$1 $2 $3');
}
