import { billingId, phoneNumber } from '@telecom/contract/schema';
import { z } from 'zod';

import { date, name, quantity, signedCents } from '../feed/fields.ts';
import { defineKind, known } from '../feed/kind.ts';
import { storeDays } from './store-days.ts';

const usage = defineKind({
  table: 'dailyUsage',
  key: ['line', 'date', 'roaming'],
  record: z.object({
    line: phoneNumber,
    date,
    roaming: z.boolean(),
    dataMb: quantity,
    minutes: quantity,
    sms: quantity,
  }),
  stagedOnly: ['line'],
  store: storeDays,
});

const charges = defineKind({
  table: 'charges',
  key: ['id'],
  record: z.object({
    id: billingId,
    lineId: billingId,
    date,
    description: name,
    amountCents: signedCents,
  }),
  checks: [known('lineId', 'lines')],
});

export const usageKinds = { usage, charges };
