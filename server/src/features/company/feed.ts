import { offerFamilies } from '@telecom/contract/features/accounts/rules';
import { paymentMethodKinds } from '@telecom/contract/features/company/rules';
import { billingId, text } from '@telecom/contract/schema';
import { z } from 'zod';

import { date, digits, largeQuantity, name, oneOf, optional } from '../feed/fields.ts';
import { defineKind, known } from '../feed/kind.ts';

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

const promotions = defineKind({
  table: 'promotions',
  key: ['id'],
  record: z.object({
    id: billingId,
    companyId: optional(billingId),
    title: name,
    body: text(4000),
    validUntil: date,
  }),
  checks: [known('companyId', 'companies')],
});

const sharedPools = defineKind({
  table: 'sharedPools',
  key: ['companyId'],
  record: z.object({ companyId: billingId, totalMb: largeQuantity, usedMb: largeQuantity }),
  checks: [known('companyId', 'companies')],
});

const paymentMethods = defineKind({
  table: 'paymentMethods',
  key: ['companyId'],
  record: z.object({
    companyId: billingId,
    kind: oneOf(paymentMethodKinds),
    lastDigits: optional(digits(4)),
    valid: z.boolean(),
  }),
  // A whole card number sent here by mistake must not be kept among the rejected records.
  secrets: ['lastDigits'],
  checks: [known('companyId', 'companies')],
});

export const companyKinds = { companies, promotions, sharedPools, paymentMethods };
