export const technologies = ['2G', '4G', '5G'] as const;
export type Technology = (typeof technologies)[number];

/** From worst to best. */
export const qualities = ['none', 'low', 'good', 'excellent'] as const;
export type Quality = (typeof qualities)[number];

export interface Position {
  lat: number;
  lng: number;
}

/** Where a cell of the grid may lie. */
export const italyBounds = { west: 6, south: 35, east: 19, north: 48 };

/** How far the map can be panned. */
export const mapBounds = { west: -3, south: 31, east: 28, north: 51 };

/** The base map has no more detail beyond this zoom. */
export const BASE_MAP_MAX_ZOOM = 10;
export const COVERAGE_TILE_SIZE = 256;

export const mapThemes = ['light', 'dark'] as const;
export type MapTheme = (typeof mapThemes)[number];

/** The server paints tiles in these, and the app its legend. They differ in lightness, not hue. */
export const qualityColours: Record<MapTheme, Record<Quality, string>> = {
  light: { none: '#FFFFFF', low: '#C2E7EE', good: '#7BC6D8', excellent: '#3597B3' },
  dark: { none: '#1B2C34', low: '#174B5B', good: '#1B758D', excellent: '#3FA9C4' },
};
