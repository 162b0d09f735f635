import { randomUUID } from 'node:crypto';

import { aLine, anOffer } from './records.ts';

/** A company with a line for each of these sets of fields, and its manager. */
export async function givenFleet({ given, billing }, fields) {
  const [company, offer] = [await given.company(), anOffer()];
  const lines = fields.map((own) => aLine({ companyId: company.id, offerId: offer.id, ...own }));
  await billing.publish('offers', [offer]);
  await given.feed('lines', ...lines);
  return { lines, manager: await given.managerOf(company.id) };
}

export const name = (manager, line, holder) =>
  manager.request('PATCH', `/lines/${line.id}/holder`, holder);

export const importFile = (manager, file, query = '') =>
  manager.post(`/holders/import${query}`, Buffer.from(file), {
    'content-type': 'application/octet-stream',
  });

export const orderInBulk = (manager, body, key = randomUUID()) =>
  manager.post(
    '/bulk-changes',
    { type: 'addOption', selection: { filter: {} }, ...body },
    { 'idempotency-key': key },
  );
