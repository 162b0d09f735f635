import { createHash } from 'node:crypto';

import { COVERAGE_TILE_SIZE as SIZE } from '@telecom/contract/features/coverage/rules';

import type { Replacing } from '../feed/planning-file.ts';
import { isOverruled, paintCells, reachOf, shrinkInto } from './paint.ts';
import type { TileAddress } from './pixels.ts';
import { toImageData } from './png.ts';
import type { Staging } from './staging.ts';

/** Stores the staged grid's tiles at every zoom, and gives a digest of them. */
export async function drawTiles({ tx, reject }: Replacing<unknown>, staging: Staging) {
  const { grid } = staging;
  const digest = createHash('sha256').update(String(grid.cellMetres));

  /** `leaves` are the tiles under this one, at the highest zoom, that have any rows. */
  async function draw(tile: TileAddress, leaves: { x: number; y: number }[]) {
    const pixels = await (tile.z === grid.maxZoom ? fromRows(tile) : fromChildren(tile, leaves));
    const imageData = toImageData(pixels);
    digest.update(`${tile.z}/${tile.x}/${tile.y}`).update(imageData);
    await tx
      .insertInto('coverageTiles')
      .values({ ...tile, pixels: imageData })
      .execute();
    return pixels;
  }

  async function fromRows(tile: TileAddress) {
    const readings = await staging.readingsOf(tile);
    const pixels = paintCells(readings, reachOf(grid, (tile.y + 0.5) / 2 ** tile.z));
    for (const { position } of readings.filter((reading) => isOverruled(reading, pixels))) {
      reject(
        position,
        `another row in the same ${grid.cellMetres} m cell says otherwise: remove one, or state a smaller cellMetres`,
      );
    }
    return pixels;
  }

  async function fromChildren({ z, x, y }: TileAddress, leaves: { x: number; y: number }[]) {
    const pixels = new Uint8Array(SIZE * SIZE);
    const levels = grid.maxZoom - (z + 1);
    for (const row of [0, 1]) {
      for (const column of [0, 1]) {
        const child = { z: z + 1, x: 2 * x + column, y: 2 * y + row };
        const under = leaves.filter(
          (leaf) => leaf.x >> levels === child.x && leaf.y >> levels === child.y,
        );
        if (under.length > 0) shrinkInto(pixels, await draw(child, under), column, row);
      }
    }
    return pixels;
  }

  await draw({ z: 0, x: 0, y: 0 }, await staging.finish());
  return digest.digest('hex').slice(0, 16);
}
