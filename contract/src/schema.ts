import { z } from 'zod';

import { isEmail } from './email.ts';
import { toE164 } from './phone.ts';

export interface EndpointSchema {
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  headers?: z.ZodObject;
  body?: z.ZodType;
  /** In place of `body`: the handler gets the `bytes` as they came, whatever their type. */
  rawBody?: { maxBytes: number };
  /** Without this or `produces`, the reply is 204 No Content. */
  output?: z.ZodType;
  /** In place of `output`: the media type of the file that the reply is. */
  produces?: string;
  /** In place of `output`: the reply stays open, as server-sent events or as a WebSocket. */
  opens?: 'stream' | 'socket';
  /** Valid input, shown on the API page and sent by the test that walks every endpoint. */
  example?: { query?: object; headers?: object; body?: object };
}

export type SchemasFor<Routes> = Record<keyof Routes, EndpointSchema>;

/** Text that PostgreSQL stores unchanged: no NUL and no half of a surrogate pair. */
export const text = (maxLength: number) =>
  z
    .string()
    .max(maxLength)
    .refine((value) => !value.includes('\0') && value.isWellFormed(), 'must be valid text');

/** Billing's own id for a company, a line, an offer and so on. */
export const billingId = text(64).min(1);

export const day = z.iso.date();
export const cents = z.int();

/** In a reply: a handler gives a `Date` (or PostgreSQL's JSON for one), and a client gets ISO 8601. */
export const instant = z
  .union([z.date(), z.string()])
  .transform((moment) => new Date(moment).toISOString())
  .pipe(z.string().meta({ format: 'date-time' }));

export const email = z.string().trim().toLowerCase().refine(isEmail, 'must be an e-mail address');

export const vatNumber = z.string().regex(/^\d{11}$/, 'must be 11 digits');

/** Takes any usual spelling of an Italian number, and gives E.164. */
export const phoneNumber = z
  .string()
  .max(40)
  .transform(toE164)
  .pipe(z.string('must be an Italian phone number'));

export const pageQuery = z.object({
  cursor: text(600).optional().describe('The `nextCursor` of the page before.'),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
