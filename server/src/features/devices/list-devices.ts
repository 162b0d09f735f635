import { billingId, text } from '@telecom/contract/schema';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Caller, Request } from '../../http/handler.ts';
import { readPage } from '../../http/paging.ts';
import { holderNameOf } from '../holders/holder-of.ts';
import { requireLine } from '../lines/require-line.ts';

type Listing = Request<'listDevices'>['query'] & { lineId?: string };

export function listDevices({ db }: Context, { caller, query }: Request<'listDevices'>) {
  return pageOfDevices(db, caller, query);
}

export async function listLineDevices(
  { db }: Context,
  { caller, params, query }: Request<'listLineDevices'>,
) {
  const line = await requireLine(db, caller, params.lineId);
  return pageOfDevices(db, caller, { ...query, lineId: line.id });
}

async function pageOfDevices(db: Db, { companyId }: Caller, listing: Listing) {
  const { lineId, payStatus } = listing;
  const devices = db
    .selectFrom('devices')
    // A line can pass to another company and leave its device behind.
    .leftJoin('lines', (join) =>
      join.onRef('lines.id', '=', 'devices.lineId').on('lines.companyId', '=', companyId),
    )
    .where('devices.companyId', '=', companyId)
    .where((eb) => eb.and({ lineId, payStatus }))
    .select([
      'devices.id',
      'model',
      sql<string>`lpad(right(imei, 4), length(imei), '•')`.as('maskedImei'),
      'lines.id as lineId',
      'lines.number as lineNumber',
      holderNameOf(sql.ref('lines.id'), companyId).as('holderName'),
      'payMode',
      'instalmentsTotal',
      'instalmentsPaid',
      'payStatus',
    ]);

  return readPage(devices, listing, {
    table: 'devices',
    by: { model: text(100), id: billingId },
    direction: 'asc',
  });
}
