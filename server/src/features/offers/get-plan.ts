import { todayInRome } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Request } from '../../http/handler.ts';
import { requireLine } from '../lines/require-line.ts';
import { isHeld, obstacleToAnyOffer, obstacleToAnyOption } from './eligibility.ts';

export async function getPlan({ db, clock }: Context, { caller, params }: Request<'getPlan'>) {
  const line = await requireLine(db, caller, params.lineId);
  const { offerObstacle, optionObstacle, ...offer } = await db
    .selectFrom('lines')
    .innerJoin('offers', 'offers.id', 'lines.offerId')
    .where('lines.id', '=', line.id)
    .selectAll('offers')
    .select(obstacleToAnyOffer.as('offerObstacle'))
    .select(obstacleToAnyOption(caller.role).as('optionObstacle'))
    .executeTakeFirstOrThrow();

  const catalogue = await db
    .selectFrom('options')
    .leftJoin('lineOptions', (join) =>
      join
        .onRef('optionId', '=', 'options.id')
        .on('lineId', '=', line.id)
        .on(isHeld(todayInRome(clock))),
    )
    .selectAll('options')
    .select(['activeFrom', 'activeUntil'])
    .orderBy('name')
    .orderBy('id')
    .execute();

  return {
    offer,
    options: catalogue.flatMap(({ activeFrom, ...option }) =>
      activeFrom ? [{ ...option, activeFrom }] : [],
    ),
    availableOptions: optionObstacle ? [] : catalogue.filter((option) => !option.activeFrom),
    canChangeOffer: !offerObstacle,
    canChangeOptions: !optionObstacle,
  };
}
