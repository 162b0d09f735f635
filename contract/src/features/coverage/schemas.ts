import { z } from 'zod';

import { text, type SchemasFor } from '../../schema.ts';
import type { coverageRoutes } from './routes.ts';
import { BASE_MAP_MAX_ZOOM, mapThemes, qualities, technologies } from './rules.ts';

/** Plain coercion would read an empty value as 0. */
const degrees = (most: number) =>
  z
    .union([z.number(), z.string().trim().min(1)])
    .transform(Number)
    .pipe(z.number().min(-most).max(most));

const position = z.object({ lat: degrees(90), lng: degrees(180) });

const upTo = (most: number) => z.coerce.number().int().min(0).max(most);

const tileAddress = (maxZoom: number) =>
  z.object({ z: upTo(maxZoom), x: upTo(2 ** maxZoom), y: upTo(2 ** maxZoom) });

const place = z.object({
  name: z.string(),
  province: z.string().describe('Its two letters, such as MI.'),
  lat: z.number(),
  lng: z.number(),
});
export type Place = z.output<typeof place>;

const grid = z.object({
  version: z.string().describe('For the address of its tiles.'),
  cellMetres: z.int(),
  maxZoom: z.int().describe('The highest zoom that has tiles.'),
});
export type CoverageGrid = z.output<typeof grid>;

export const coverageSchemas = {
  getCoverage: {
    summary: 'Give the quality of each technology at a point',
    query: position,
    output: z.array(z.object({ tech: z.enum(technologies), quality: z.enum(qualities) })),
    example: { query: { lat: 45.46427, lng: 9.18951 } },
  },
  searchPlaces: {
    summary: 'Find Italian comuni and localities, best first',
    query: z.object({ q: text(200).describe('A name, its beginning, or a street address.') }),
    output: z.array(place),
    example: { query: { q: 'Via Roma 12, 20121 Milano (MI)' } },
  },
  getNearestPlace: {
    summary: 'Name the place nearest to a point, if one is within 15 km',
    query: position,
    output: z.object({ place: place.nullable() }),
    example: { query: { lat: 45.47, lng: 9.19 } },
  },
  getCoverageGrid: {
    summary: 'Describe the current coverage grid, if one has been imported',
    output: z.object({ grid: grid.nullable() }),
  },
  getCoverageTile: {
    summary: "Give a tile of one technology's layer",
    params: tileAddress(20).extend({
      version: text(64),
      tech: z.enum(technologies),
      theme: z.enum(mapThemes),
    }),
    produces: 'image/png',
  },
  getBaseTile: {
    summary: 'Give a vector tile of coasts, borders and names',
    params: tileAddress(BASE_MAP_MAX_ZOOM),
    produces: 'application/vnd.mapbox-vector-tile',
  },
  getMapLibrary: { summary: 'Give MapLibre, as an ES module', produces: 'text/javascript' },
  getMapWorker: {
    summary: "Give the script of MapLibre's worker, for that version of MapLibre",
    params: z.object({ version: text(64) }),
    produces: 'text/javascript',
  },
} satisfies SchemasFor<typeof coverageRoutes>;
