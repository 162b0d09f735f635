// An invoice's files are fetched from billing when first wanted, and kept until it is corrected.
import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Request } from '../../http/handler.ts';
import { Refusal } from '../../http/refusal.ts';
import { requireInvoice } from './require-invoice.ts';

interface Edition {
  id: string;
  edition: number;
}

export async function getInvoiceFiles(
  context: Context,
  { caller, params }: Request<'getInvoiceFiles'>,
) {
  return availableFiles(context, await requireInvoice(context.db, caller, params.invoiceId));
}

export async function availableFiles(context: Context, invoice: Edition) {
  const stored = await storedFiles(context.db, invoice)
    .select((eb) => eb('xml', 'is not', null).$castTo<boolean>().as('hasXml'))
    .executeTakeFirst();
  if (stored) return { hasPdf: true, ...stored };

  const files = await fetchFiles(context, invoice);
  return { hasPdf: Boolean(files), hasXml: Boolean(files?.xml) };
}

export async function requireFiles(context: Context, invoice: Edition) {
  const files =
    (await storedFiles(context.db, invoice).select(['pdf', 'xml']).executeTakeFirst()) ??
    (await fetchFiles(context, invoice));
  if (!files) throw new Refusal('invoiceFileMissing');
  return files;
}

/** Safe in a header and on any disk, whatever the number holds. */
export function fileName(invoice: { number: string; amountCents: number }, format: 'pdf' | 'xml') {
  const kind = invoice.amountCents < 0 ? 'nota-di-credito' : 'fattura';
  return `${[kind, ...(invoice.number.match(/\w+/g) ?? [])].join('-')}.${format}`;
}

function storedFiles(db: Db, { id, edition }: Edition) {
  return db.selectFrom('invoiceFiles').where('invoiceId', '=', id).where('edition', '>=', edition);
}

/** The edition was read before asking, so a correction that lands meanwhile outdates these files. */
async function fetchFiles(context: Context, { id, edition }: Edition) {
  const files = await askArchive(context, id);
  if (!files) return undefined;

  const fetched = {
    edition,
    pdf: Buffer.from(files.pdf),
    xml: files.xml ? Buffer.from(files.xml) : null,
    fetchedAt: context.clock.now(),
  };
  await context.db
    .insertInto('invoiceFiles')
    .values({ invoiceId: id, ...fetched })
    .onConflict((conflict) =>
      conflict.column('invoiceId').doUpdateSet(fetched).where('invoiceFiles.edition', '<', edition),
    )
    .execute();
  return fetched;
}

async function askArchive({ operator, log }: Context, invoiceId: string) {
  try {
    return await operator.backOffice.invoiceFiles(invoiceId);
  } catch (err) {
    log.error({ err, invoiceId }, 'invoice archive failed');
    throw new Refusal('unavailable');
  }
}
