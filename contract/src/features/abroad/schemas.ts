import { z } from 'zod';

import { cents, type SchemasFor } from '../../schema.ts';
import type { abroadRoutes } from './routes.ts';
import { roamingServices } from './rules.ts';

const inBothLanguages = z.object({ it: z.string(), en: z.string() });

const roamingZone = z.object({
  name: inBothLanguages,
  isIncluded: z.boolean().describe('Offers apply here, and the prices only beyond them.'),
  callOutCents: cents.describe('A minute of a call made.'),
  callInCents: cents.describe('A minute of a call received.'),
  smsCents: cents,
  dataGbCents: cents,
});

const roamingCountry = z.object({
  iso2: z.string(),
  name: inBothLanguages,
  otherNames: z.array(z.string()).describe('What else people call it, such as Olanda.'),
  operators: z.array(z.string()),
  services: z.array(z.enum(roamingServices)),
  zone: roamingZone,
});
export type RoamingCountry = z.output<typeof roamingCountry>;

export const abroadSchemas = {
  getRoaming: {
    summary: 'Give every country with roaming, with its partners, services and prices',
    output: z.object({ countries: z.array(roamingCountry) }),
  },
} satisfies SchemasFor<typeof abroadRoutes>;
