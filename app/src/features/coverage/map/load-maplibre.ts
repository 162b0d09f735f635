import type * as maplibre from 'maplibre-gl';

import { addressOf } from './style';

export type MapLibre = typeof maplibre;

let failures = 0;

/** It comes from the server, like its worker, so the two match however old a phone's build is. */
export async function loadMapLibre(origin: string): Promise<MapLibre> {
  // A browser never asks again for a module that failed, so the next try needs another address.
  const address = `${addressOf(origin, 'getMapLibrary')}#${failures}`;
  try {
    const library = (await import(/* @metro-ignore */ address)) as MapLibre;
    library.setWorkerUrl(addressOf(origin, 'getMapWorker', { version: library.getVersion() }));
    return library;
  } catch (error) {
    failures += 1;
    throw error;
  }
}
