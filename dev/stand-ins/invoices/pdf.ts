import { buffer } from 'node:stream/consumers';

import { formatDate } from '@telecom/contract/dates';
import { invoiceCategories } from '@telecom/contract/features/invoices/rules';
import { formatEuros } from '@telecom/contract/money';
import { formatPhone } from '@telecom/contract/phone';

import { issuer, type InvoiceDocument } from './document.ts';
import { colors, createPaper, page, type Look, type Paper } from './paper.ts';
import { netOf } from './records.ts';

/** Drawing holds up the process, which in development is the server's too. */
const MOST_ROWS = 2000;
const SECOND_COLUMN = 340;

const categoryNames = {
  offer: 'Canoni',
  option: 'Opzioni',
  roaming: 'Traffico all’estero',
  extraUsage: 'Traffico extra',
  instalment: 'Rate dei dispositivi',
  oneOff: 'Voci una tantum',
};

const caption = { size: 9, color: colors.muted };
const heading = { size: 14, isStrong: true };

export function drawPdf(invoice: InvoiceDocument): Promise<Buffer> {
  const title = `${invoice.amountCents < 0 ? 'Nota di credito' : 'Fattura'} ${invoice.number}`;
  const paper = createPaper(title);
  drawMasthead(paper, title);
  drawParties(paper, invoice);
  drawSummary(paper, invoice);
  drawRows(paper, invoice);
  drawFooters(paper, title);
  paper.pdf.end();
  return buffer(paper.pdf);
}

function drawMasthead({ pdf, write }: Paper, title: string) {
  pdf.rect(0, 0, page.width, 160).fill(colors.deep);
  pdf.save().rect(0, 0, page.width, 160).clip().strokeOpacity(0.14);
  for (const radius of [60, 110, 160, 210]) pdf.circle(page.width, 0, radius).stroke(colors.onDeep);
  pdf.restore();

  write(issuer.name, 36, { ...heading, color: colors.onDeep });
  write(`${issuer.address} · P. IVA ${issuer.vatNumber}`, 57, {
    size: 9,
    color: colors.mutedOnDeep,
  });
  write(title, 98, { size: 26, isStrong: true, color: colors.onDeep });
}

function drawParties({ pdf, write }: Paper, invoice: InvoiceDocument) {
  write('Intestata a', 196, caption);
  write(invoice.companyName, 210, { ...heading, width: SECOND_COLUMN - page.left - 16 });
  write(`Partita IVA ${invoice.vatNumber}`, 234);
  write(`Conto di fatturazione ${invoice.billingAccount}`, 249);
  write(`Emessa il ${formatDate('it', invoice.issuedAt, 'date')}`, 264);

  const x = SECOND_COLUMN + 18;
  const terms =
    invoice.amountCents > 0
      ? `Scadenza: ${formatDate('it', invoice.dueAt, 'date')}`
      : 'Non c’è nulla da pagare';
  pdf.roundedRect(SECOND_COLUMN, 188, page.right - SECOND_COLUMN, 98, 6).fill(colors.ground);
  write('Totale, IVA inclusa', 202, { ...caption, x });
  write(formatEuros(invoice.amountCents), 214, { x, size: 26, isStrong: true });
  write(terms, 256, { x });
}

function drawSummary({ write, rule }: Paper, invoice: InvoiceDocument) {
  write('Riepilogo', 324, heading);
  let y = 356;
  function drawAmount(name: string, cents: number, look: Look = {}) {
    rule(y, look.x);
    write(name, y + 7, { size: 11, ...look });
    write(formatEuros(cents), y + 7, { size: 11, ...look, align: 'right' });
    y += 31;
  }

  for (const category of invoiceCategories) {
    const rows = invoice.rows.filter((row) => row.category === category);
    if (rows.length > 0) drawAmount(categoryNames[category], netOf(rows));
  }
  rule(y);
  drawAmount('Imponibile', invoice.netCents, { x: SECOND_COLUMN });
  drawAmount('IVA', invoice.vatCents, { x: SECOND_COLUMN });
  drawAmount('Totale', invoice.amountCents, { ...heading, x: SECOND_COLUMN });
  write('Il dettaglio per linea è nelle pagine seguenti.', y + 24, caption);
}

function drawRows({ pdf, write, rule }: Paper, { rows }: InvoiceDocument) {
  let y = Infinity;
  function drawCells(line: string, description: string, amount: string, look: Look) {
    write(line, y, { ...look, width: 90 });
    write(description, y, { ...look, x: page.left + 100, width: 310 });
    write(amount, y, { ...look, align: 'right' });
    y += 17;
  }

  rows.slice(0, MOST_ROWS).forEach(({ number, description, netCents }, index) => {
    const startsPage = y > page.lastLine;
    if (startsPage) {
      pdf.addPage();
      write('Dettaglio per linea', 44, heading);
      y = 78;
      drawCells('Linea', 'Descrizione', 'Importo, IVA esclusa', caption);
    }
    const startsLine = startsPage || number !== rows[index - 1]?.number;
    if (startsLine) rule(y - 1.5);
    const line = number ? formatPhone(number) : 'Azienda';
    drawCells(startsLine ? line : '', description, formatEuros(netCents), { size: 9 });
  });

  if (rows.length > MOST_ROWS) write('Le altre voci sono nella fattura elettronica.', y, caption);
}

function drawFooters({ pdf, write, rule }: Paper, title: string) {
  const { count } = pdf.bufferedPageRange();
  for (let index = 0; index < count; index++) {
    pdf.switchToPage(index);
    rule(796);
    write(`${title} · Documento simulato, senza valore fiscale`, 802, caption);
    write(`Pagina ${index + 1} di ${count}`, 802, { ...caption, align: 'right' });
  }
}
