// The map under the coverage: coasts, borders and names, cut into vector tiles.
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import {
  BASE_MAP_MAX_ZOOM,
  mapBounds,
  type Position,
} from '@telecom/contract/features/coverage/rules';
import GeoJSONVT from 'geojson-vt';

import { readPlaces, readShapes } from './geography.ts';
import type { TileAddress } from './pixels.ts';

/** By zoom, the fewest people that a place needs to be named. Beyond these, all are. */
const NAMED_FROM = [1e6, 1e6, 1e6, 500_000, 300_000, 140_000, 45_000, 15_000, 5000, 1000];

const layers = indexLayers();

export function baseTile({ z, x, y }: TileAddress): Uint8Array {
  const isTooSmall = (population: unknown) => Number(population) < (NAMED_FROM[z] ?? 0);
  const tiles = layers.map(({ name, index }) => {
    const features = index.getTile(z, x, y)?.features ?? [];
    return [name, { features: features.filter(({ tags }) => !isTooSmall(tags?.population)) }];
  });
  return fromGeojsonVt(Object.fromEntries(tiles), { version: 2, extent: 4096 });
}

function indexLayers() {
  const { italy, neighbours, regionBorders, provinceBorders, regions } = readShapes();
  const { west, south, east, north } = mapBounds;
  const frame = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];

  return Object.entries({
    italy: italy.map((outline) => shape('Polygon', [outline])),
    beyondItaly: [shape('Polygon', [frame, ...italy])],
    neighbours: neighbours.map((outline) => shape('Polygon', [outline])),
    regionBorders: [shape('MultiLineString', regionBorders)],
    provinceBorders: [shape('MultiLineString', provinceBorders)],
    regions: regions.map(({ name, ...at }) => label(at, { name })),
    places: readPlaces().map(({ name, population, ...at }) => label(at, { name, population })),
  }).map(([name, features]) => ({
    name,
    index: new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom: BASE_MAP_MAX_ZOOM }),
  }));
}

function shape(type: 'Polygon' | 'MultiLineString', coordinates: number[][][]): GeoJSON.Feature {
  return { type: 'Feature', properties: {}, geometry: { type, coordinates } };
}

function label({ lat, lng }: Position, properties: object): GeoJSON.Feature {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: [lng, lat] } };
}
