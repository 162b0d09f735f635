import type { Context } from '../../context.ts';
import type { Request } from '../../http/handler.ts';
import { requireLine } from '../lines/require-line.ts';
import { requireSaving } from './read-savings.ts';

export async function keepAsItIs(
  context: Context,
  { caller, params, body }: Request<'keepAsItIs'>,
) {
  const { db } = context;
  const line = await requireLine(db, caller, params.lineId);
  const { kind, optionId = '' } = body;
  const choice = { companyId: line.companyId, lineId: line.id, kind, optionId };

  if (body.isKept) {
    await requireSaving(context, line, body);
    await db
      .insertInto('keptSavings')
      .values(choice)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  } else {
    await db
      .deleteFrom('keptSavings')
      .where((eb) => eb.and(choice))
      .execute();
  }
}
