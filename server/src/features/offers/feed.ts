import { simTypes } from '@telecom/contract/features/lines/rules';
import { billingId, text } from '@telecom/contract/schema';
import { z } from 'zod';

import { allowance, date, name, oneOf, optional, quantity } from '../feed/fields.ts';
import { defineKind, known } from '../feed/kind.ts';

export const offers = defineKind({
  table: 'offers',
  key: ['id'],
  record: z.object({
    id: billingId,
    name,
    monthlyFeeCents: quantity,
    dataMb: allowance,
    roamingDataMb: allowance.default(0),
    minutes: allowance,
    sms: allowance,
    eligibleSimTypes: z.array(oneOf(simTypes)),
  }),
});

export const options = defineKind({
  table: 'options',
  key: ['id'],
  record: z.object({
    id: billingId,
    name,
    description: text(2000).default(''),
    feeCents: quantity,
    dataMb: allowance.default(0),
    roamingDataMb: allowance.default(0),
    minutes: allowance.default(0),
    sms: allowance.default(0),
  }),
});

export const lineOptions = defineKind({
  table: 'lineOptions',
  key: ['lineId', 'optionId'],
  record: z.object({
    lineId: billingId,
    optionId: billingId,
    activeFrom: date,
    activeUntil: optional(date),
  }),
  checks: [known('lineId', 'lines'), known('optionId', 'options')],
});
