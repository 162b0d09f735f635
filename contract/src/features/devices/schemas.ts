import { z } from 'zod';

import { pageOf, pageQuery, type SchemasFor } from '../../schema.ts';
import { lineParams } from '../lines/schemas.ts';
import type { deviceRoutes } from './routes.ts';
import { payModes, payStatuses } from './rules.ts';

const device = z.object({
  id: z.string(),
  model: z.string(),
  maskedImei: z.string().describe('All but the last four digits are hidden.'),
  lineId: z.string().nullable(),
  lineNumber: z.string().nullable().describe('E.164'),
  holderName: z.string().nullable(),
  payMode: z.enum(payModes),
  instalmentsTotal: z.int(),
  instalmentsPaid: z.int(),
  payStatus: z.enum(payStatuses),
});
export type Device = z.output<typeof device>;

export const deviceSchemas = {
  listDevices: {
    summary: "List the company's devices, by model",
    query: pageQuery.extend({ payStatus: z.enum(payStatuses).optional() }),
    output: pageOf(device),
    example: { query: { payStatus: 'regular' } },
  },
  listLineDevices: {
    summary: 'List the devices that are linked to a line',
    params: lineParams,
    query: pageQuery,
    output: pageOf(device),
    example: { query: { limit: 10 } },
  },
} satisfies SchemasFor<typeof deviceRoutes>;
