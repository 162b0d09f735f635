import { coverageRoutes } from '@telecom/contract/features/coverage/routes';
import {
  BASE_MAP_MAX_ZOOM,
  COVERAGE_TILE_SIZE,
  italyBounds,
  type MapTheme,
  type Position,
  type Technology,
} from '@telecom/contract/features/coverage/rules';
import type { CoverageGrid } from '@telecom/contract/features/coverage/schemas';
import { API_BASE, fillPath } from '@telecom/contract/route';
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';

export interface Layer {
  grid: CoverageGrid | null;
  tech: Technology;
  theme: MapTheme;
}

const palettes = {
  light: { sea: '#D9E1E5', land: '#F7F6F2', border: '#3D5A66', ink: '#0C2731', halo: '#FFFFFF' },
  dark: { sea: '#030B0F', land: '#131F25', border: '#A9C6D1', ink: '#FFFFFF', halo: '#07151B' },
};

/** The style names no glyph server, so MapLibre draws names in this font of the page. */
const FONT = ['Titillium-SemiBold'];

/** An endpoint's absolute address. MapLibre fills in the parameters that are not given. */
export function addressOf(
  origin: string,
  endpoint: keyof typeof coverageRoutes,
  given: Record<string, string> = {},
): string {
  const path = fillPath(coverageRoutes[endpoint].path, (name) => given[name] ?? `{${name}}`);
  return origin + API_BASE + path;
}

export function mapStyle(origin: string, layer: Layer, pin: Position | null): StyleSpecification {
  const { grid, tech, theme } = layer;
  const { west, south, east, north } = italyBounds;
  const sources: StyleSpecification['sources'] = {
    base: { type: 'vector', tiles: [addressOf(origin, 'getBaseTile')], maxzoom: BASE_MAP_MAX_ZOOM },
    pin: {
      type: 'geojson',
      data: { type: 'MultiPoint', coordinates: pin ? [[pin.lng, pin.lat]] : [] },
    },
  };
  if (grid) {
    sources.coverage = {
      type: 'raster',
      tiles: [addressOf(origin, 'getCoverageTile', { version: grid.version, tech, theme })],
      // At half their size, tiles stay sharp on dense screens.
      tileSize: COVERAGE_TILE_SIZE / 2,
      maxzoom: grid.maxZoom,
      bounds: [west, south, east, north],
    };
  }
  const layers = [...shapes(theme), ...names(theme)];
  return {
    version: 8,
    sources,
    layers: layers.filter((each) => !('source' in each) || each.source in sources),
  };
}

const fromBase = (id: string) => ({ id, source: 'base', 'source-layer': id });

function shapes(theme: MapTheme): LayerSpecification[] {
  const { sea, land, border } = palettes[theme];
  const stroke = { 'line-color': border, 'line-opacity': 0.55, 'line-width': 0.8 };
  return [
    { id: 'sea', type: 'background', paint: { 'background-color': sea } },
    { ...fromBase('italy'), type: 'fill', paint: { 'fill-color': land } },
    {
      id: 'coverage',
      type: 'raster',
      source: 'coverage',
      paint: { 'raster-resampling': 'nearest', 'raster-fade-duration': 0 },
    },
    {
      // Trims the cells at the coast. Up close the outline is too coarse, and would hide Venice.
      ...fromBase('beyondItaly'),
      type: 'fill',
      paint: {
        'fill-color': sea,
        'fill-opacity': ['interpolate', ['linear'], ['zoom'], 7, 1, 9, 0.4],
      },
    },
    { ...fromBase('neighbours'), type: 'fill', paint: { 'fill-color': land } },
    { ...fromBase('italy'), id: 'coast', type: 'line', paint: stroke },
    { ...fromBase('regionBorders'), type: 'line', paint: stroke },
    {
      ...fromBase('provinceBorders'),
      type: 'line',
      minzoom: 6.5,
      paint: { ...stroke, 'line-dasharray': [3, 3] },
    },
  ];
}

function names(theme: MapTheme): LayerSpecification[] {
  const { ink, halo } = palettes[theme];
  const paint = { 'text-color': ink, 'text-halo-color': halo, 'text-halo-width': 1.3 };
  return [
    {
      ...fromBase('regions'),
      type: 'symbol',
      minzoom: 5.3,
      maxzoom: 8,
      layout: {
        'text-field': ['upcase', ['get', 'name']],
        'text-font': FONT,
        'text-size': 11,
        'text-letter-spacing': 0.15,
        'text-variable-anchor': ['center', 'top', 'bottom'],
        'text-radial-offset': 1,
      },
      paint,
    },
    {
      ...fromBase('places'),
      type: 'symbol',
      layout: {
        'text-field': ['get', 'name'],
        'text-font': FONT,
        'text-size': ['step', ['get', 'population'], 12, 45_000, 14],
        'text-padding': 3,
        // Up close, a name makes room for the pin at its town's centre.
        'text-offset': ['step', ['zoom'], ['literal', [0, 0]], 8, ['literal', [0, -1.4]]],
        'symbol-sort-key': ['-', ['get', 'population']],
      },
      paint,
    },
    {
      id: 'pin',
      type: 'circle',
      source: 'pin',
      paint: {
        'circle-radius': 7,
        'circle-color': ink,
        'circle-stroke-width': 3,
        'circle-stroke-color': halo,
      },
    },
  ];
}
