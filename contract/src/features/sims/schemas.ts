import { z } from 'zod';

import { day, instant, pageOf, type SchemasFor } from '../../schema.ts';
import { code, codeSent, password, phone } from '../accounts/schemas.ts';
import { lineStatuses, simTypes } from '../lines/rules.ts';
import { lineParams } from '../lines/schemas.ts';
import type { simRoutes } from './routes.ts';

const simLink = z.object({
  lineId: z.string(),
  number: z.string().describe('E.164'),
  status: z.enum(lineStatuses),
  offerName: z.string(),
  holderName: z.string().nullable(),
  isPrimary: z.boolean(),
});
export type SimLink = z.output<typeof simLink>;

export const simSchemas = {
  getSim: {
    summary: "Give a mobile line's SIM, without its PIN and PUK",
    params: lineParams,
    output: z.object({
      number: z.string().describe('E.164'),
      simType: z.enum(simTypes).nullable(),
      status: z.enum(lineStatuses),
      iccid: z.string().nullable().describe('Null until billing has reported the card.'),
      activatedAt: day.nullable(),
    }),
  },
  revealSimCodes: {
    summary: "Give a SIM's PIN and PUK, for the caller's password",
    params: lineParams,
    body: z.object({ password }),
    output: z.object({
      pin: z.string().nullable().describe('Null for a manager.'),
      puk: z.string(),
    }),
    example: { body: { password: 'tramontana27' } },
  },
  listSimLinks: {
    summary: "List an employee's own SIM, then those that they have linked",
    output: pageOf(simLink),
  },
  sendLinkCode: {
    summary: 'Text a code to a SIM, to link it. The reply is the same if it cannot be linked',
    body: z.object({ phone }),
    output: codeSent,
    example: { body: { phone: '347 000 0001' } },
  },
  linkSim: {
    summary: 'Link an active mobile line of the same company, with the code sent to it',
    body: z.object({ phone, code }),
    output: simLink.pick({ lineId: true }),
    example: { body: { phone: '347 000 0001', code: '482913' } },
  },
  unlinkSim: {
    summary: 'Remove a linked SIM from this login',
    params: lineParams,
  },
  listLinkers: {
    summary: "List the colleagues who have linked the caller's own SIM",
    output: pageOf(
      z.object({
        id: z.uuid(),
        number: z.string().describe("The colleague's own number."),
        linkedAt: instant,
      }),
    ),
  },
  removeLinker: {
    summary: "End a colleague's link to the caller's own SIM",
    params: z.object({ linkerId: z.uuid() }),
  },
} satisfies SchemasFor<typeof simRoutes>;
