import type { OfferFamily } from '@telecom/contract/features/accounts/rules';
import type { LineKind, LineStatus, SimType } from '@telecom/contract/features/lines/rules';
import type { Generated } from 'kysely';

/** Null is unlimited, and 0 is not included. */
export interface Allowances {
  dataMb: number | null;
  roamingDataMb: number | null;
  minutes: number | null;
  sms: number | null;
}

interface Usage {
  lineId: string;
  dataMb: number;
  minutes: number;
  sms: number;
}

interface CycleTotal extends Usage {
  startsOn: string;
  lastUsageOn: string;
  roamingDataMb: number;
}

export interface BillingMirrorTables {
  companies: {
    id: string;
    name: string;
    vatNumber: string;
    billingAccount: string;
    offerFamily: OfferFamily;
  };
  offers: Allowances & {
    id: string;
    name: string;
    monthlyFeeCents: number;
    eligibleSimTypes: SimType[];
  };
  options: Allowances & { id: string; name: string; description: string; feeCents: number };
  lines: {
    id: string;
    companyId: string;
    kind: LineKind;
    number: string;
    numberSince: string | null;
    companySince: string | null;
    simType: SimType | null;
    status: LineStatus;
    statusAsOf: Date | null;
    offerId: string;
    creditCents: number | null;
    creditAsOf: Date | null;
    cycleStart: string;
  };
  lineOptions: { lineId: string; optionId: string; activeFrom: string; activeUntil: string | null };
  sims: { lineId: string; iccid: string; pinEnc: string; pukEnc: string; activatedAt: string };
  simKey: { fingerprint: string };
  dailyUsage: Usage & { date: string; roaming: boolean };
  cycleUsage: CycleTotal;
  archivedCycles: CycleTotal & { endsOn: string };
  feedState: { cursor: string | null; syncedAt: Date | null };
  rejectedRecords: {
    id: Generated<number>;
    source: string;
    kind: string;
    position: string;
    reason: string;
    record: string;
    rejectedAt: Date;
  };
}
