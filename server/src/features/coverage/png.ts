// A tile is stored as the image data of an indexed PNG. Each technology and theme is only another
// palette round the same bytes, so serving one compresses nothing, which an image library would.
import { crc32, deflateSync, inflateSync } from 'node:zlib';

import { COVERAGE_TILE_SIZE as SIZE } from '@telecom/contract/features/coverage/rules';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const EIGHT_BITS_INDEXED = Buffer.from([8, 3, 0, 0, 0]);
/** Each row of image data starts with a byte that names its filter, where 0 is none. */
const ROW_BYTES = 1 + SIZE;

export function toImageData(pixels: Uint8Array): Buffer {
  const rows = new Uint8Array(SIZE * ROW_BYTES);
  for (let y = 0; y < SIZE; y++) {
    rows.set(pixels.subarray(y * SIZE, (y + 1) * SIZE), y * ROW_BYTES + 1);
  }
  return deflateSync(rows);
}

export function pixelAt(imageData: Buffer, x: number, y: number): number {
  return inflateSync(imageData)[y * ROW_BYTES + 1 + x]!;
}

/** `colours` gives `#RRGGBB` for each value of a pixel. The first is drawn transparent. */
export function toPng(imageData: Buffer, colours: string[]): Buffer {
  return Buffer.concat([
    SIGNATURE,
    chunk('IHDR', Buffer.concat([uint32(SIZE), uint32(SIZE), EIGHT_BITS_INDEXED])),
    chunk('PLTE', Buffer.from(colours.join('').replaceAll('#', ''), 'hex')),
    chunk('tRNS', Buffer.from([0])),
    chunk('IDAT', imageData),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

function chunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([uint32(data.length), body, uint32(crc32(body))]);
}

function uint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}
