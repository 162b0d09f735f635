// The tables of server/data/places/.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Position } from '@telecom/contract/features/coverage/rules';

export type PlaceRow = [
  name: string,
  province: string,
  kind: 'comune' | 'locality',
  lat: number,
  lng: number,
  population: number,
  ...otherNames: string[],
];

type Path = [lng: number, lat: number][];

export interface Shapes {
  /** The outline of the mainland and of each island. */
  italy: Path[];
  neighbours: Path[];
  regionBorders: Path[];
  provinceBorders: Path[];
  regions: (Position & { name: string })[];
}

export type KnownPlace = ReturnType<typeof readPlaces>[number];

export function readPlaces() {
  return read<PlaceRow[]>('places').map(
    ([name, province, kind, lat, lng, population, ...otherNames]) => ({
      name,
      province,
      kind,
      lat,
      lng,
      population,
      otherNames,
    }),
  );
}

/** Each province's name, by its two letters. */
export const readProvinces = () => read<Record<string, string>>('provinces');

export const readShapes = () => read<Shapes>('shapes');

function read<Content>(name: string): Content {
  const path = join(import.meta.dirname, `../../../data/places/${name}.json`);
  return JSON.parse(readFileSync(path, 'utf8'));
}
