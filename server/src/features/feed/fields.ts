// The field types that feed records are made of.
import { text } from '@telecom/contract/schema';
import { z } from 'zod';

export const name = text(200).trim().min(1);
export const signedCents = z.preprocess(unquote, z.int32());
export const quantity = z.preprocess(unquote, z.int32().min(0));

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

/** A day with its year first, or with its year last where day and month cannot be confused. */
export const date = z
  .string()
  .transform(toIsoDay)
  .refine((value) => z.regexes.date.test(value) && value >= '1900' && value < '3000', DATE_RULE);

function toIsoDay(given: string): string {
  if (z.regexes.date.test(given)) return given;
  const [, first = '', second = '', third = ''] =
    /^(\d+)[-/.](\d{1,2})[-/.](\d+)(?:[T ]00:00(?::00(?:\.0+)?)?Z?)?$/.exec(given.trim()) ?? [];
  const iso = (...parts: string[]) => parts.map((part) => part.padStart(2, '0')).join('-');

  if (first.length === 4) return iso(first, second, third);
  if (Number(first) > 12 || Number(first) === Number(second)) return iso(third, second, first);
  if (Number(second) > 12) return iso(third, first, second);
  return given;
}
