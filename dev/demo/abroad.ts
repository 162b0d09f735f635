import { createReadStream } from 'node:fs';
import { join } from 'node:path';

import { importWhole } from '../import-file.ts';
import type { DemoPart } from './part.ts';

const files = { roamingZones: 'roaming-zones.csv', roamingCountries: 'roaming-countries.csv' };

export const demoAbroad = {
  async setUp({ context }) {
    for (const [kind, file] of Object.entries(files)) {
      await importWhole(context, kind, createReadStream(join(import.meta.dirname, file)));
    }
  },
} satisfies DemoPart;
