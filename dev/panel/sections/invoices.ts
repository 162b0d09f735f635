import { addDays } from '@telecom/contract/calendar';
import { formatEuros } from '@telecom/contract/money';
import { billingId, vatNumber } from '@telecom/contract/schema';
import { todayInRome } from '@telecom/server/clock';
import { name } from '@telecom/server/features/feed/fields';
import { isOwed } from '@telecom/server/features/invoices/status';
import { html } from 'htm/preact';
import { z } from 'zod';

import { companies } from '../../demo/fleet.ts';
import { invoiceRecords } from '../../stand-ins/invoices/records.ts';
import type { World } from '../../world.ts';
import { Field, Table } from '../parts.ts';
import { PanelError, type Section } from '../section.ts';

const SHOWN = 8;

const newInvoice = z.object({
  vatNumber,
  description: name,
  netEuros: z.coerce.number().min(-1_000_000).max(1_000_000),
  dueInDays: z.coerce.number().int().min(-365).max(365),
});

export const invoicesSection: Section = {
  title: 'Invoices',

  async render({ mirror }) {
    const owed = await mirror
      .selectFrom('invoices')
      .innerJoin('companies', 'companies.id', 'invoices.companyId')
      .where(isOwed)
      .select(['invoices.id', 'number', 'amountCents', 'companies.name as companyName'])
      .orderBy('issuedAt', 'desc')
      .orderBy('invoices.id', 'desc')
      .limit(SHOWN)
      .execute();
    const rows = owed.map(({ id, number, amountCents, companyName }) => [
      number,
      `${companyName}, ${formatEuros(amountCents)}`,
      html`
        <form action="/invoices/pay">
          <button class="quiet" name="invoiceId" value=${id} aria-label="Pay ${number}">Pay</button>
        </form>
      `,
    ]);

    return html`
      <form action="/invoices">
        <${Field}
          wide
          label="Company's VAT number"
          name="vatNumber"
          value=${companies.studio.vatNumber}
        />
        <${Field} wide label="For" name="description" value="Intervento del tecnico in sede" />
        <${Field} label="Net euros" name="netEuros" type="number" step="0.01" value="90" />
        <${Field} label="Due in days" name="dueInDays" type="number" value="30" />
        <button>Issue</button>
      </form>
      <p>Negative euros make a credit note, and negative days an overdue invoice.</p>
      <div id="owed-invoices" data-live><${Table} rows=${rows} /></div>
    `;
  },

  routes(app, world) {
    app.post('/invoices', (request) => issue(world, newInvoice.parse(request.body)));
    app.post('/invoices/pay', (request) =>
      pay(world, z.object({ invoiceId: billingId }).parse(request.body).invoiceId),
    );
  },
};

async function issue({ mirror, store, clock, billing }: World, form: z.output<typeof newInvoice>) {
  const company = await mirror
    .selectFrom('companies')
    .where('vatNumber', '=', form.vatNumber)
    .select('id')
    .executeTakeFirst();
  if (!company) throw new PanelError(`No company has the VAT number ${form.vatNumber}.`);

  const serial = ((await store.get<number>('lastInvoiceSerial')) ?? 900_000) + 1;
  await store.set('lastInvoiceSerial', serial);
  const today = todayInRome(clock);
  const heading = {
    id: `I-P${serial}`,
    companyId: company.id,
    number: `${today.slice(0, 4)}/${serial}`,
    issuedAt: addDays(today, Math.min(0, form.dueInDays)),
    dueAt: addDays(today, form.dueInDays),
  };
  const netCents = Math.round(form.netEuros * 100);
  const records = invoiceRecords({ ...heading, status: 'unpaid' }, [
    { lineId: null, category: 'oneOff', description: form.description, netCents },
  ]);
  for (const [kind, ofKind] of Object.entries(records)) await billing.publish(kind, ofKind);
  return { id: heading.id, message: `Issued ${heading.number}.` };
}

async function pay({ mirror, billing }: World, id: string) {
  const invoice = await mirror
    .selectFrom('invoices')
    .where('id', '=', id)
    .selectAll()
    .executeTakeFirst();
  if (!invoice) throw new PanelError(`No invoice has the id ${id}.`);
  await billing.publish('invoices', [{ ...invoice, status: 'paid' }]);
  return { message: `Paid ${invoice.number}.` };
}
