import { italyBounds, mapBounds } from '@telecom/contract/features/coverage/rules';
import type { LngLatBoundsLike } from 'maplibre-gl';

import type { MapLibre } from './load-maplibre';

/** A flat, north-up map of Italy with no style yet. It throws where there is no WebGL. */
export function createMap({ MapLibreMap }: MapLibre, container: HTMLElement, title: string) {
  const map = new MapLibreMap({
    container,
    bounds: corners(italyBounds),
    maxBounds: corners(mapBounds),
    maxZoom: 13,
    maxPitch: 0,
    dragRotate: false,
    attributionControl: false,
    locale: { 'Map.Title': title },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();

  // All that is needed of MapLibre's style sheet, which Expo would load with the first screen.
  Object.assign(map.getCanvas().style, {
    position: 'absolute',
    touchAction: 'none',
    cursor: 'crosshair',
    outlineOffset: '-2px',
  });
  return map;
}

function corners({ west, south, east, north }: typeof mapBounds): LngLatBoundsLike {
  return [west, south, east, north];
}
