import { bodyOf } from '../../support/client.ts';
import { orderInBulk } from '../../support/fleet.ts';
import { anOption } from '../../support/records.ts';

export async function createOwnedIds({ given }, { manager }) {
  const option = await given.feed('options', anOption());
  return { bulkChangeId: bodyOf(await orderInBulk(manager, { optionId: option.id })).id };
}
