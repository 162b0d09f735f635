import { offerFamilies } from '@telecom/contract/features/accounts/rules';
import { billingId } from '@telecom/contract/schema';
import { z } from 'zod';

import { digits, name, oneOf } from '../feed/fields.ts';
import { defineKind } from '../feed/kind.ts';

const companies = defineKind({
  table: 'companies',
  key: ['id'],
  record: z.object({
    id: billingId,
    name,
    vatNumber: digits(11),
    billingAccount: billingId,
    offerFamily: oneOf(offerFamilies),
  }),
});

export const companyKinds = { companies };
