import { payModes, payStatuses } from '@telecom/contract/features/devices/rules';
import { billingId } from '@telecom/contract/schema';
import { sql } from 'kysely';
import { z } from 'zod';

import { digits, name, oneOf, optional, quantity } from '../feed/fields.ts';
import { defineKind, known, type Check } from '../feed/kind.ts';

const lineOfAnotherCompany: Check = {
  field: 'lineId',
  reason: 'belongs to another company',
  rejects: sql`exists (
    select from lines where id = staged.line_id and company_id <> staged.company_id
  )`,
};

const instalments = optional(quantity).transform((count) => count ?? 0);

const devices = defineKind({
  table: 'devices',
  key: ['id'],
  record: z
    .object({
      id: billingId,
      companyId: billingId,
      lineId: optional(billingId),
      model: name.max(100),
      imei: digits(15),
      payMode: oneOf(payModes),
      instalmentsTotal: instalments,
      instalmentsPaid: instalments,
      payStatus: oneOf(payStatuses),
    })
    .refine((device) => device.payMode === 'oneOff' || device.instalmentsTotal > 0, {
      path: ['instalmentsTotal'],
      error: 'is needed on a device paid in instalments',
    })
    .refine((device) => device.instalmentsPaid <= device.instalmentsTotal, {
      path: ['instalmentsPaid'],
      error: 'cannot be more than instalmentsTotal',
    }),
  checks: [known('companyId', 'companies'), known('lineId', 'lines'), lineOfAnotherCompany],
});

export const deviceKinds = { devices };
