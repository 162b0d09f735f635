import {
  COVERAGE_TILE_SIZE as SIZE,
  technologies,
} from '@telecom/contract/features/coverage/rules';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import type { Request } from '../../http/handler.ts';
import { Refusal } from '../../http/refusal.ts';
import { project, qualityOf } from './pixels.ts';
import { pixelAt } from './png.ts';

/** Reads the very pixel that the map shows, so the card and the map cannot disagree. */
export async function getCoverage({ db }: Context, { query }: Request<'getCoverage'>) {
  const { x, y } = project(query);
  const maxZoom = sql<number>`(select max_zoom from coverage_grid)`;
  const tileOf = (at: number) => sql<number>`floor(${at} * 2 ^ ${maxZoom})::integer`;
  const tile = await db
    .selectFrom('coverageTiles')
    .where('z', '=', maxZoom)
    .where('x', '=', tileOf(x))
    .where('y', '=', tileOf(y))
    .select(['z', 'pixels'])
    .executeTakeFirst();
  if (!tile) throw new Refusal('outsideCoverageData');

  const withinTile = (at: number) => Math.floor(at * 2 ** tile.z * SIZE) % SIZE;
  const pixel = pixelAt(tile.pixels, withinTile(x), withinTile(y));
  if (pixel === 0) throw new Refusal('outsideCoverageData');
  return technologies.map((tech) => ({ tech, quality: qualityOf(pixel, tech) }));
}

export async function getCoverageGrid({ db }: Context) {
  return { grid: (await db.selectFrom('coverageGrid').selectAll().executeTakeFirst()) ?? null };
}
