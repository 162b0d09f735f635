// Valid feed records about a company, each with an id that no other has.
import { randomUUID } from 'node:crypto';

export const aPromotion = (fields) => ({
  id: randomUUID(),
  title: 'Giga in regalo',
  body: '10 GB in più su ogni linea.',
  validUntil: '2027-01-31',
  ...fields,
});

export const aRequest = (companyId, fields) => ({
  id: randomUUID(),
  companyId,
  address: 'Via Roma 12, Milano',
  step: 'received',
  updatedAt: '2027-01-02T09:00:00Z',
  ...fields,
});

export const aDevice = (companyId, fields) => ({
  id: randomUUID(),
  companyId,
  model: 'Vela 12',
  imei: '990011223344556',
  payMode: 'instalments',
  instalmentsTotal: 24,
  instalmentsPaid: 9,
  payStatus: 'regular',
  ...fields,
});
