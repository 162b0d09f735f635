import type { RoamingService } from '@telecom/contract/features/abroad/rules';

export interface AbroadTables {
  roamingZones: {
    id: string;
    nameIt: string;
    nameEn: string;
    isIncluded: boolean;
    callOutCents: number;
    callInCents: number;
    smsCents: number;
    dataGbCents: number;
  };
  roamingCountries: {
    iso2: string;
    zoneId: string;
    operators: string[];
    services: RoamingService[];
  };
}
