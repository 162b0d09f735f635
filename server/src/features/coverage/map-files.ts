import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { COVERAGE_TILE_SIZE, qualityColours } from '@telecom/contract/features/coverage/rules';
import maplibre from 'maplibre-gl/package.json' with { type: 'json' };

import type { Context } from '../../context.ts';
import type { Request } from '../../http/handler.ts';
import { Refusal } from '../../http/refusal.ts';
import { askGeography } from './ask-geography.ts';
import { HAS_DATA, qualityOf } from './pixels.ts';
import { toImageData, toPng } from './png.ts';

const FOREVER = 'public, max-age=31536000, immutable';
const FOR_A_WEEK = 'public, max-age=604800';
const FOR_A_DAY = 'public, max-age=86400';

const compress = promisify(gzip);
const gzipped = { 'content-encoding': 'gzip' };
const blank = toImageData(new Uint8Array(COVERAGE_TILE_SIZE ** 2));
let library: Promise<Buffer> | undefined;
let worker: Promise<Buffer> | undefined;

export async function getCoverageTile({ db }: Context, { params }: Request<'getCoverageTile'>) {
  const { version, tech, theme, z, x, y } = params;
  const stored = await db
    .selectFrom('coverageGrid')
    .leftJoin('coverageTiles', (join) => join.on('z', '=', z).on('x', '=', x).on('y', '=', y))
    .select(['version', 'pixels'])
    .executeTakeFirst();
  const colours = Array.from(
    { length: 2 * HAS_DATA },
    (_, pixel) => qualityColours[theme][qualityOf(pixel, tech)],
  );
  // A map left open during an import gets the new grid, but must not keep it under the old address.
  const headers = headersFor(stored?.version === version ? FOREVER : 'no-store');
  return { content: toPng(stored?.pixels ?? blank, colours), headers };
}

export async function getBaseTile(_context: Context, { params }: Request<'getBaseTile'>) {
  const content = await compress(await askGeography('baseTile', params));
  return { content, headers: { ...headersFor(FOR_A_WEEK), ...gzipped } };
}

export async function getMapLibrary() {
  library ??= readScript('maplibre-gl.mjs');
  return { content: await library, headers: { ...headersFor(FOR_A_DAY), ...gzipped } };
}

export async function getMapWorker(_context: Context, { params }: Request<'getMapWorker'>) {
  if (params.version !== maplibre.version) throw new Refusal('notFound');
  worker ??= readScript('maplibre-gl-worker.mjs');
  // A worker obeys the policy that it came with, and this one fetches the base tiles.
  const policy = { 'content-security-policy': "default-src 'none'; connect-src 'self'" };
  return { content: await worker, headers: { ...headersFor(FOREVER), ...gzipped, ...policy } };
}

async function readScript(name: string) {
  return compress(await readFile(new URL(import.meta.resolve(`maplibre-gl/dist/${name}`))));
}

/** On a phone the map is a page inside the app, so it asks from another origin. */
function headersFor(caching: string) {
  return { 'cache-control': caching, 'access-control-allow-origin': '*' };
}
