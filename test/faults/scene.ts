import { vi } from 'vitest';

import { invoiceRecords } from '../../dev/stand-ins/invoices/records.ts';
import { bodyOf, createClient } from '../support/client.ts';
import { PASSWORD } from '../support/given.ts';
import { anInvoice, aRow } from '../support/invoices.ts';
import { aCompany, aLine, anOffer, anOption } from '../support/records.ts';

export const PATIENCE = { timeout: 180_000, interval: 200 };

const company = aCompany();
export const offer = anOffer();
export const options = Array.from({ length: 100 }, () => anOption({ dataMb: 0 }));
export const lines = Array.from({ length: 5000 }, () =>
  aLine({ companyId: company.id, offerId: offer.id }),
);

export async function issueOverdueInvoice({ standIns }) {
  const records = invoiceRecords(anInvoice(company.id, { dueAt: '2027-01-06' }), [aRow(), aRow()]);
  for (const [kind, rows] of Object.entries(records)) await standIns('billing.publish', kind, rows);
  return records.invoices[0];
}

/** One company, with its manager and an invoice whose files the servers have already fetched. */
export async function setScene(rig) {
  await rig.standIns('orderDesk.setCreditPolicy', 'wait');
  const feed = { companies: [company], offers: [offer], options, lines };
  for (const [kind, records] of Object.entries(feed)) {
    await rig.standIns('billing.publish', kind, records);
  }
  const invoice = await issueOverdueInvoice(rig);
  await vi.waitUntil(async () => (await rig.rows('table invoice_rows')).length > 0, PATIENCE);

  const [{ url }] = rig.servers();
  const internal = createClient(url, rig.internalToken);
  const login = { email: 'manager@example.com', password: PASSWORD };
  bodyOf(await internal.post('/internal/managers', { ...login, vatNumber: company.vatNumber }));
  const manager = bodyOf(await createClient(url).post('/auth/login', login));
  await createClient(url, manager.token).read(`/invoices/${invoice.id}/files`);
  return { manager, invoice };
}
