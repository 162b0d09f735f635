import { invoiceRecords } from '../../dev/stand-ins/invoices/records.ts';

let serial = 0;

/** With only the fields that billing must give: no VAT, no rows and so no PDF. */
export const anInvoice = (companyId, fields) => ({
  id: `I-${String(++serial).padStart(4, '0')}`,
  companyId,
  number: `2027/${String(serial).padStart(6, '0')}`,
  issuedAt: '2027-01-05',
  dueAt: '2027-02-04',
  amountCents: 1220,
  status: 'unpaid',
  ...fields,
});

export const aRow = (fields) => ({
  lineId: null,
  category: 'offer',
  description: 'Canone Prova 10',
  netCents: 1000,
  ...fields,
});

/** An invoice whose amounts follow from its rows, and which has its files. */
export async function givenInvoice(world, companyId, { rows = [aRow()], ...fields } = {}) {
  const { invoices, invoiceRows } = invoiceRecords(anInvoice(companyId, fields), rows);
  await world.billing.publish('invoices', invoices);
  await world.given.feed('invoiceRows', ...invoiceRows);
  return invoices[0];
}

/** The manager of a new company that has one line. */
export async function givenManager({ given }, lineFields) {
  const line = await given.line(lineFields);
  return { ...(await given.managerOf(line.companyId)), line, companyId: line.companyId };
}
