// A browser opens a file without the app's token, so a short-lived link is the permission.
import { z } from 'zod';

import { text } from './schema.ts';

export const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** The output of the endpoint that makes a link. */
export const fileLink = z.object({
  url: z.string().describe('Relative to the server. It needs no token, and lasts a minute.'),
});

/** The query of the public endpoint that a link opens, to be extended with what names the file. */
export const signedQuery = z.object({ expires: z.coerce.number().int(), signature: text(100) });
