import {
  COVERAGE_TILE_SIZE as SIZE,
  type Quality,
  type Technology,
} from '@telecom/contract/features/coverage/rules';

import { pixelsPerMetre, qualityOf, withQuality } from './pixels.ts';

/** A little over half, so that a grid laid out in degrees or another projection leaves no gaps. */
const REACH_IN_CELLS = 0.6;

/** A row of the file, placed in pixels from its tile's corner. It may lie just outside the tile. */
export interface Reading {
  x: number;
  y: number;
  tech: Technology;
  quality: Quality;
  position: number;
}

/** How far a cell reaches from its centre, in pixels, at this projected `y`. */
export function reachOf(grid: { cellMetres: number; maxZoom: number }, y: number): number {
  return REACH_IN_CELLS * grid.cellMetres * pixelsPerMetre(grid.maxZoom, y);
}

/** Gives each pixel to the nearest cell that reaches it. */
export function paintCells(readings: Reading[], reach: number): Uint8Array {
  const pixels = new Uint8Array(SIZE * SIZE);
  const nearest = new Float32Array(SIZE * SIZE).fill(Infinity);
  const edge = (at: number) => Math.min(SIZE, Math.max(0, Math.round(at)));

  for (const cell of mergeTechnologies(readings)) {
    const [left, right] = [edge(cell.x - reach), edge(cell.x + reach)];
    for (let y = edge(cell.y - reach); y < edge(cell.y + reach); y++) {
      for (let x = left; x < right; x++) {
        const distance = (x + 0.5 - cell.x) ** 2 + (y + 0.5 - cell.y) ** 2;
        if (distance >= nearest[y * SIZE + x]!) continue;
        nearest[y * SIZE + x] = distance;
        pixels[y * SIZE + x] = cell.pixel;
      }
    }
  }
  return pixels;
}

/** In an order of their own, so that the order of the file's rows decides no tie. */
function mergeTechnologies(readings: Reading[]) {
  const cells: { x: number; y: number; pixel: number }[] = [];
  for (const { x, y, tech, quality } of readings.toSorted((a, b) => a.y - b.y || a.x - b.x)) {
    const last = cells.at(-1);
    if (last?.x === x && last.y === y) last.pixel = withQuality(last.pixel, tech, quality);
    else cells.push({ x, y, pixel: withQuality(0, tech, quality) });
  }
  return cells;
}

/** Whether a look-up at the row's own position would answer something else than the row says. */
export function isOverruled({ x, y, tech, quality }: Reading, pixels: Uint8Array): boolean {
  if (Math.min(x, y) < 0 || Math.max(x, y) >= SIZE) return false;
  return qualityOf(pixels[Math.floor(y) * SIZE + Math.floor(x)]!, tech) !== quality;
}

/** Draws a tile at half its size into one quarter of its parent. */
export function shrinkInto(parent: Uint8Array, child: Uint8Array, column: number, row: number) {
  const half = SIZE / 2;
  for (let y = 0; y < half; y++) {
    for (let x = 0; x < half; x++) {
      const from = 2 * (y * SIZE + x);
      parent[(row * half + y) * SIZE + column * half + x] =
        child[from] || child[from + 1] || child[from + SIZE] || child[from + SIZE + 1] || 0;
    }
  }
}
