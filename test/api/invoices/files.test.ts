import { expect, test, vi } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { bodyOf, refusal } from '../../support/client.ts';
import { anInvoice, aRow, givenInvoice, givenManager } from '../../support/invoices.ts';

const world = await worldForFile();
const { given, api } = world;
const manager = await givenManager(world);
const { companyId } = manager;
const spyOnArchive = () => vi.spyOn(world.context.operator.backOffice, 'invoiceFiles');

async function linkTo({ id }, request = {}) {
  const { url } = bodyOf(await manager.post(`/invoices/${id}/links`, request));
  return url.replace('/api', '');
}

const xmlOf = async (invoice) => String(await api.read(await linkTo(invoice, { format: 'xml' })));

test('a link serves its own invoice, without a token, for a minute', async () => {
  const invoice = await givenInvoice(world, companyId, { number: '2027/"1"\r\nè' });
  const other = await givenInvoice(world, companyId);
  const link = await linkTo(invoice);
  expect(link).not.toContain(manager.token);

  const { headers, body } = await api.get(link);
  expect(headers.get('content-type')).toBe('application/pdf');
  expect(headers.get('content-disposition')).toBe('inline; filename="fattura-2027-1.pdf"');
  expect(String(body)).toMatch(/^%PDF-/);

  for (const altered of [
    link.replace(invoice.id, other.id),
    link.replace('expires=', 'expires=9'),
  ]) {
    expect(await api.get(altered)).toMatchObject(refusal(404, 'notFound'));
  }
  await world.clock.moveTo(new Date(world.clock.now().getTime() + 60_000));
  expect(await api.get(link)).toMatchObject(refusal(410, 'linkExpired'));
});

test('stored files outlast a replay, a payment and an outage of the archive', async () => {
  const [kept, unseen] = [
    await givenInvoice(world, companyId),
    await givenInvoice(world, companyId),
  ];
  const before = await xmlOf(kept);

  spyOnArchive().mockRejectedValue(new Error('The archive is down.'));
  await givenInvoice(world, companyId, { ...kept, status: 'paid' });
  expect(await xmlOf(kept)).toBe(before);
  expect(await manager.get(`/invoices/${unseen.id}/files`)).toMatchObject(
    refusal(503, 'unavailable'),
  );
  expect(await manager.get(`/invoices/${unseen.id}`)).toMatchObject({ status: 200 });
});

test('a corrected invoice or row never serves the earlier file', async () => {
  const invoice = await givenInvoice(world, companyId);
  const correctRow = (description) =>
    given.feed('invoiceRows', aRow({ invoiceId: invoice.id, position: 1, description }));
  await xmlOf(invoice);

  await given.feed('invoices', { ...invoice, number: '2027/BIS' });
  expect(await xmlOf(invoice)).toContain('<Numero>2027/BIS</Numero>');

  await correctRow('Prima rettifica');
  spyOnArchive().mockImplementationOnce(async (id) => {
    const files = await world.invoiceArchive.invoiceFiles(id);
    await correctRow('Rettifica durante la lettura');
    return files;
  });
  await manager.read(`/invoices/${invoice.id}/files`);
  expect(await xmlOf(invoice)).toContain('Rettifica durante la lettura');
});

test('a PDF that is not ready can be neither opened nor sent, until it is', async () => {
  const { id } = await given.feed('invoices', anInvoice(companyId));
  const missing = refusal(409, 'invoiceFileMissing');
  expect(await manager.post(`/invoices/${id}/links`, {})).toMatchObject(missing);
  expect(
    await manager.post(`/invoices/${id}/sends`, { recipients: ['a@example.com'] }),
  ).toMatchObject(missing);

  spyOnArchive().mockResolvedValue({ pdf: Buffer.from('%PDF-1.3') });
  expect(await manager.read(`/invoices/${id}/files`)).toEqual({ hasPdf: true, hasXml: false });
  expect(await manager.post(`/invoices/${id}/links`, { format: 'xml' })).toMatchObject(missing);
});
