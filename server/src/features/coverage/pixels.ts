// The grid is stored as map tiles with one byte a pixel: two bits for each technology's quality,
// and one to say that there is data. A pixel of 0 is outside the grid.
import {
  COVERAGE_TILE_SIZE as SIZE,
  italyBounds,
  qualities,
  technologies,
  type Position,
  type Quality,
  type Technology,
} from '@telecom/contract/features/coverage/rules';

export const HAS_DATA = 1 << (2 * technologies.length);

const EQUATOR_METRES = 40_075_017;
const LEAST_PIXELS_PER_CELL = 4;

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export function withQuality(pixel: number, tech: Technology, quality: Quality): number {
  const shift = 2 * technologies.indexOf(tech);
  return HAS_DATA | (pixel & ~(0b11 << shift)) | (qualities.indexOf(quality) << shift);
}

export function qualityOf(pixel: number, tech: Technology): Quality {
  return qualities[(pixel >> (2 * technologies.indexOf(tech))) & 0b11]!;
}

/** Web Mercator, from 0 to 1 across the world. */
export function project({ lat, lng }: Position) {
  const y = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: lng / 360 + 0.5, y: 0.5 - y / (2 * Math.PI) };
}

/** How many pixels a metre is, at this zoom and this projected `y`. */
export function pixelsPerMetre(zoom: number, y: number): number {
  return (SIZE * 2 ** zoom * Math.cosh(2 * Math.PI * (0.5 - y))) / EQUATOR_METRES;
}

/** The lowest zoom that draws cells of this size sharply enough everywhere in Italy. */
export function zoomFor(cellMetres: number): number {
  const { y } = project({ lat: italyBounds.south, lng: 0 });
  return Math.ceil(Math.log2(LEAST_PIXELS_PER_CELL / (cellMetres * pixelsPerMetre(0, y))));
}
