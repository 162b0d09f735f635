// The kinds of cell that planning files are made of.
import { z } from 'zod';

const DECIMAL = /^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?$/i;

/** A number with a decimal point or comma, for quantities too small to have thousands. */
export function decimalBetween(least: number, most: number) {
  return z
    .string()
    .transform((given) => (DECIMAL.test(given) ? Number(given.replace(',', '.')) : NaN))
    .refine(
      (value) => value >= least && value <= most,
      `must be a number from ${least} to ${most}`,
    );
}

/** Thousands are read only where cents follow: `1.234` alone could be either. */
const EUROS = /^(\d{1,6}([.,]\d{1,2})?|\d{1,3}(\.\d{3},|,\d{3}\.)\d{1,2})$/;

/** An amount in euros, as cents. */
export const euros = z
  .string()
  .transform((given) => given.replace(/€|euro?|\s/gi, ''))
  .refine((amount) => EUROS.test(amount), 'must be euros with at most two decimals, such as 0,50')
  .transform((amount) => {
    const [, whole = '', cents = ''] = /^(.+?)(?:[.,](\d{1,2}))?$/.exec(amount) ?? [];
    return Number(whole.replace(/\D/g, '') + cents.padEnd(2, '0'));
  });

/** One of these words or of its synonyms, in any letter case. */
export function wordFor<Word extends string>(synonyms: Record<Word, string[]>) {
  const words = Object.keys(synonyms) as Word[];
  const meanings = new Map(
    words.flatMap((word) => [word, ...synonyms[word]].map((said) => [said.toLowerCase(), word])),
  );
  return z
    .string()
    .transform((given): string => meanings.get(given.toLowerCase()) ?? given)
    .pipe(z.enum(words, `must be one of ${words.join(', ')}`) as z.ZodType<Word, string>);
}

export const yesOrNo = wordFor({
  yes: ['sì', 'si', "si'", 'y', 'true', 'vero', '1'],
  no: ['n', 'false', 'falso', '0'],
}).transform((word) => word === 'yes');

/** Several values in one cell, apart by bars, commas, semicolons or line breaks. */
export function listOf<Item>(item: z.ZodType<Item, string>) {
  return z
    .string()
    .transform((given) => given.split(/[|,;\n]/).flatMap((part) => part.trim() || []))
    .pipe(z.array(item).min(1).max(50))
    .transform((items) => [...new Set(items)]);
}
