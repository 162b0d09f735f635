// The field types that feed records are made of.
import { text } from '@telecom/contract/schema';
import { z } from 'zod';

import { toIsoDay } from './iso-day.ts';

export const name = text(200).trim().normalize().min(1);
export const signedCents = z.preprocess(unquote, z.int32());
export const quantity = z.preprocess(unquote, z.int32().min(0));
export const largeQuantity = z.preprocess(unquote, z.int().min(0));

/** Some exports put every value in quotes. Only plain digits are beyond doubt. */
function unquote(value: unknown): unknown {
  return typeof value === 'string' && /^-?\d+$/.test(value) ? Number(value) : value;
}

/** A number, null (unlimited) or 0 (not included). */
export const allowance = quantity.nullable();

/** A field that a record may leave out. */
export const optional = <Schema extends z.ZodType>(schema: Schema) =>
  schema.nullable().default(null);

/** One of these words, in any letter case. */
export function oneOf<const Word extends string>(words: readonly Word[]) {
  const byLowerCase = new Map(words.map((word) => [word.toLowerCase(), word]));
  return z
    .string()
    .transform((given): string => byLowerCase.get(given.trim().toLowerCase()) ?? given)
    .pipe(z.enum(words) as z.ZodType<Word, string>);
}

/** Digits that only a string keeps whole: a JSON number loses leading zeros and long tails. */
export function digits(least: number, most = least) {
  const count = least === most ? least : `${least} to ${most}`;
  const rule = `must be ${count} digits in quotes, since a number or a form such as 8.9E+18 loses digits`;
  return z
    .string({ error: ({ input }) => (input === undefined ? undefined : rule) })
    .regex(new RegExp(`^\\d{${least},${most}}$`), rule);
}

const DATE_RULE = 'must be a real date with the year first, such as 2027-01-31';

export const date = z
  .string()
  .transform(toIsoDay)
  .refine((value) => z.regexes.date.test(value) && value >= '1900' && value < '3000', DATE_RULE);
