import type { RoamingCountry } from '@telecom/contract/features/abroad/schemas';

import type { Db } from '../../db/database.ts';
import { namesOfCountry } from './country-names.ts';

export async function roamingCountries(db: Db): Promise<RoamingCountry[]> {
  const rows = await db
    .selectFrom('roamingCountries')
    .innerJoin('roamingZones', 'roamingZones.id', 'roamingCountries.zoneId')
    .select(['iso2', 'operators', 'services', 'nameIt', 'nameEn', 'isIncluded'])
    .select(['callOutCents', 'callInCents', 'smsCents', 'dataGbCents'])
    .orderBy('iso2')
    .execute();

  return rows.map(({ iso2, operators, services, nameIt, nameEn, ...terms }) => ({
    iso2,
    ...namesOfCountry(iso2),
    operators,
    services,
    zone: { name: { it: nameIt, en: nameEn }, ...terms },
  }));
}
