import { z } from 'zod';

import { day, instant, text, type SchemasFor } from '../../schema.ts';
import { password } from '../accounts/schemas.ts';
import { LONGEST_LABEL, looksDamaged, tidyLabel } from '../holders/rules.ts';
import { lineParams } from '../lines/schemas.ts';
import { order } from '../orders/schemas.ts';
import type { custodyRoutes } from './routes.ts';
import { blockActions, blockEndings, remedies } from './rules.ts';

const holderName = text(LONGEST_LABEL)
  .overwrite(tidyLabel)
  .refine((name) => name !== '' && !looksDamaged(name), 'must be a readable name');

const lineAccess = z.object({
  holderName: z.string().nullable(),
  closedAt: instant.nullable().describe('Set from the end of an access until the line is given.'),
  givenOn: day.nullable().describe('The day on which it was last given to someone.'),
  handOvers: z.int().describe('How many there have been.'),
  logins: z.array(
    z.object({
      isHolder: z.boolean().describe('Otherwise, a colleague who has linked the line.'),
      number: z.string().describe("The login's own number."),
      name: z.string().nullable(),
      since: instant,
    }),
  ),
});
export type LineAccess = z.output<typeof lineAccess>;

const outcome = order.pick({ status: true, reason: true });

const block = outcome.extend({
  reportedAt: instant,
  remedy: outcome
    .extend({ type: z.enum(remedies) })
    .nullable()
    .describe('The latest order to end the block.'),
  lifted: z.object({ at: instant, by: z.enum(blockEndings) }).nullable(),
});
export type SimBlock = z.output<typeof block>;

export const custodySchemas = {
  getLineAccess: {
    summary: 'Tell which employees have access to a mobile line',
    params: lineParams,
    output: lineAccess,
  },
  endLineAccess: {
    summary: "Delete the holder's login and every link, and close the line until it is given",
    params: lineParams,
    body: z.object({
      handOvers: z
        .int()
        .optional()
        .describe("As last read. It keeps a late request from ending the next holder's access."),
    }),
    example: { body: { handOvers: 2 } },
  },
  giveLine: {
    summary: 'Give a line that has no login to someone, whose history starts today',
    params: lineParams,
    body: z.object({ holderName }),
    example: { body: { holderName: 'Sara Gallo' } },
  },
  getSimBlock: {
    summary: "Give a SIM's latest block, and what the caller can do now",
    params: lineParams,
    output: z.object({ block: block.nullable(), actions: z.array(z.enum(blockActions)) }),
  },
  blockSim: {
    summary: "Report a SIM lost or stolen. A manager's report also voids the holder's password",
    params: lineParams,
    body: z.object({ password: password.optional().describe('Needed from the holder.') }),
    example: { body: { password: 'libeccio42' } },
  },
  withdrawBlock: {
    summary: 'Withdraw a block that billing has rejected, or no longer shows',
    params: lineParams,
  },
  unblockSim: { summary: 'Order that a blocked SIM be unblocked', params: lineParams },
  replaceSim: { summary: 'Order a new SIM in place of a lost or stolen one', params: lineParams },
} satisfies SchemasFor<typeof custodyRoutes>;
