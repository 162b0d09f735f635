import { Readable } from 'node:stream';

import { coverageGridLines } from '../coverage-grid.ts';
import { importWhole } from '../import-file.ts';
import type { DemoPart } from './part.ts';

/** Coarse, so that the first start stays quick. */
const CELL_METRES = 3000;

export const demoCoverage: DemoPart = {
  setUp({ context }) {
    const file = Buffer.from([...coverageGridLines(CELL_METRES)].join(''));
    return importWhole(context, 'coverage', Readable.from(file));
  },
};
