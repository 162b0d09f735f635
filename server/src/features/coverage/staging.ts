// A file's rows come in any order. PostgreSQL gathers them by tile, so memory holds one at a time.
import {
  COVERAGE_TILE_SIZE as SIZE,
  qualities,
  technologies,
  type Position,
} from '@telecom/contract/features/coverage/rules';
import { sql } from 'kysely';

import type { Tx } from '../../db/database.ts';
import type { PlanningRow } from '../feed/planning-file.ts';
import { reachOf, type Reading } from './paint.ts';
import { project, zoomFor } from './pixels.ts';

const ROWS_PER_INSERT = 20_000;
/** A staged row is four integers: x, y, its technology with its quality, and its position. */
const FIELDS = 4;
const STEPS_PER_PIXEL = 256;

type GridRow = PlanningRow<Position & Pick<Reading, 'tech' | 'quality'>>;

export type Staging = Awaited<ReturnType<typeof startStaging>>;

export async function startStaging(tx: Tx, cellMetres: number) {
  const grid = { cellMetres, maxZoom: zoomFor(cellMetres) };
  const across = 2 ** grid.maxZoom;
  const waiting = new Map<number, number[]>();
  const staged = new Set<number>();
  let waitingRows = 0;

  await sql`
    create temporary table staged_readings (tile integer, readings bytea) on commit drop;
    alter table staged_readings alter readings set storage external;
    create index on staged_readings (tile);
  `.execute(tx);

  /** A row goes to every tile that its cell reaches into. */
  function place({ position, record }: GridRow) {
    const point = project(record);
    const [x, y, reach] = [point.x * across, point.y * across, reachOf(grid, point.y) / SIZE];
    const code =
      technologies.indexOf(record.tech) * qualities.length + qualities.indexOf(record.quality);

    for (let row = Math.floor(y - reach); row <= y + reach; row++) {
      for (let column = Math.floor(x - reach); column <= x + reach; column++) {
        const tile = row * across + column;
        if (!waiting.has(tile)) waiting.set(tile, []);
        waiting.get(tile)!.push(toSteps(x - column), toSteps(y - row), code, position);
      }
    }
  }

  async function flush() {
    const tiles = [...waiting.keys()];
    const readings = [...waiting.values()].map((all) => Buffer.from(new Int32Array(all).buffer));
    for (const tile of tiles) staged.add(tile);
    waiting.clear();
    waitingRows = 0;
    await sql`
      insert into staged_readings select * from unnest(${tiles}::integer[], ${readings}::bytea[])
    `.execute(tx);
  }

  return {
    grid,

    async add(rows: GridRow[]) {
      for (const row of rows) place(row);
      waitingRows += rows.length;
      if (waitingRows >= ROWS_PER_INSERT) await flush();
    },

    /** Gives the tiles, at the grid's highest zoom, that have any rows. */
    async finish() {
      await flush();
      return [...staged].map((tile) => ({ x: tile % across, y: Math.floor(tile / across) }));
    },

    async readingsOf({ x, y }: { x: number; y: number }): Promise<Reading[]> {
      const { rows } = await sql<{ readings: Buffer }>`
        select readings from staged_readings where tile = ${y * across + x}
      `.execute(tx);
      return rows.flatMap(({ readings }) => decode(readings));
    },
  };
}

function toSteps(tiles: number): number {
  return Math.floor(tiles * SIZE * STEPS_PER_PIXEL);
}

function decode(bytes: Buffer): Reading[] {
  const values = new Int32Array(new Uint8Array(bytes).buffer);
  const readings: Reading[] = [];
  for (let at = 0; at < values.length; at += FIELDS) {
    const code = values[at + 2]!;
    readings.push({
      x: values[at]! / STEPS_PER_PIXEL,
      y: values[at + 1]! / STEPS_PER_PIXEL,
      tech: technologies[Math.floor(code / qualities.length)]!,
      quality: qualities[code % qualities.length]!,
      position: values[at + 3]!,
    });
  }
  return readings;
}
