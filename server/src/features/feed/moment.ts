import { z } from 'zod';

const RULE = 'must be a date and time with its offset, such as 2027-01-31T10:00:00+01:00';

/** An instant, in ISO 8601 or as SQL prints it. Without an offset it would be ambiguous. */
export const moment = z
  .string()
  .transform((given) =>
    given
      .trim()
      .toUpperCase()
      .replace(/ (?=\d)/, 'T')
      .replace(/(?<=:.*) ?([+-]\d\d)(\d\d)?$/, (_, hours, minutes = '00') => `${hours}:${minutes}`)
      .replace(/(?<=T\d\d:\d\d)(?=[Z+-])/, ':00'),
  )
  .pipe(z.iso.datetime({ offset: true, error: RULE }))
  .refine((value) => value >= '1900' && value < '3000', RULE)
  .transform((value) => new Date(value).toISOString());
