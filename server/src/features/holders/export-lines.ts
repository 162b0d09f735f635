import type { LineKind, LineStatus } from '@telecom/contract/features/lines/rules';
import type { Language } from '@telecom/contract/language';
import { sql } from 'kysely';

import { todayInRome } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Request } from '../../http/handler.ts';
import { requireSignedLink, signLink } from '../../http/signed-link.ts';
import { asDownload, writeWorkbook } from '../../spreadsheets/write-workbook.ts';
import { matchesFilter } from '../lines/filter.ts';
import { visibleLines } from '../lines/scope.ts';
import { headings } from './headings.ts';
import { holdsTheLine } from './holder-of.ts';

const words: Record<Language, Record<'lines' | LineKind | LineStatus, string>> = {
  it: {
    lines: 'Linee',
    mobile: 'Mobile',
    fixed: 'Fissa',
    active: 'Attiva',
    suspended: 'Sospesa',
    pendingActivation: 'In attivazione',
    ceased: 'Cessata',
  },
  en: {
    lines: 'Lines',
    mobile: 'Mobile',
    fixed: 'Fixed',
    active: 'Active',
    suspended: 'Suspended',
    pendingActivation: 'Being activated',
    ceased: 'Ceased',
  },
};

function columnsIn(language: Language) {
  const dictionary = sql`${JSON.stringify(words[language])}::jsonb`;
  return [
    { heading: headings.number, width: 16, value: sql`substr(lines.number, length('+39') + 1)` },
    { heading: headings.holder, width: 28, value: sql`line_holders.holder_name` },
    { heading: headings.costCentre, width: 24, value: sql`line_holders.cost_centre` },
    { heading: headings.kind, width: 10, value: sql`${dictionary} ->> lines.kind` },
    { heading: headings.status, width: 16, value: sql`${dictionary} ->> lines.status` },
    { heading: headings.offer, width: 24, value: sql`offers.name` },
    { heading: headings.iccid, width: 24, value: sql`sims.iccid` },
    { heading: headings.lineId, width: 16, value: sql`lines.id` },
  ];
}

export async function createLinesExportLink(
  context: Context,
  { caller: { userId, companyId }, client: { language }, body }: Request<'createLinesExportLink'>,
) {
  return signLink(context, 'openLinesExport', { ...body, userId, companyId, language });
}

export async function openLinesExport(context: Context, { query }: Request<'openLinesExport'>) {
  requireSignedLink(context, 'openLinesExport', query);
  const { userId, companyId, language } = query;
  await context.limiter.take('spreadsheetsPerUser', userId);

  const columns = columnsIn(language);
  const cells = sql.join(columns.map(({ value }) => value));
  const { rows } = await visibleLines(context.db, { userId, companyId, role: 'manager' })
    .innerJoin('lineDirectory', 'lineDirectory.lineId', 'lines.id')
    .innerJoin('offers', 'offers.id', 'lines.offerId')
    .leftJoin('sims', 'sims.lineId', 'lines.id')
    .leftJoin('lineHolders', (join) => join.on(holdsTheLine))
    .where('lineDirectory.companyId', '=', companyId)
    .where(matchesFilter(query))
    .select(
      sql<string | null>`
        json_agg(json_build_array(${cells}) order by lines.number, lines.id)::text
      `.as('rows'),
    )
    .executeTakeFirstOrThrow();

  const name = words[language].lines;
  const content = await writeWorkbook([
    {
      name,
      columns: columns.map(({ heading, width }) => ({
        heading: heading[language],
        width,
        kind: 'text',
      })),
      rows: rows ?? [],
    },
  ]);
  return asDownload({
    filename: `${name.toLowerCase()}-${todayInRome(context.clock)}.xlsx`,
    content,
  });
}
