import type { PaymentMethodKind } from '@telecom/contract/features/company/rules';
import type { PayMode, PayStatus } from '@telecom/contract/features/devices/rules';
import type { RequestStep } from '@telecom/contract/features/fixed-lines/rules';
import type { LineKind, LineStatus } from '@telecom/contract/features/lines/rules';
import type { GeneratedAlways } from 'kysely';

interface LineGroup {
  companyId: string;
  kind: LineKind;
  status: LineStatus;
}

export interface CompanyTables {
  promotions: {
    id: string;
    companyId: string | null;
    title: string;
    body: string;
    validUntil: string;
  };
  sharedPools: { companyId: string; totalMb: number; usedMb: number };
  paymentMethods: {
    companyId: string;
    kind: PaymentMethodKind;
    lastDigits: string | null;
    valid: boolean;
  };
  fixedLineRequests: {
    id: string;
    companyId: string;
    address: string;
    step: RequestStep;
    scheduledFor: string | null;
    updatedAt: Date;
    isOpen: GeneratedAlways<boolean>;
  };
  fixedLineSteps: { requestId: string; step: RequestStep; reachedAt: Date };
  devices: {
    id: string;
    companyId: string;
    lineId: string | null;
    model: string;
    imei: string;
    payMode: PayMode;
    instalmentsTotal: number;
    instalmentsPaid: number;
    payStatus: PayStatus;
  };
  lineDirectory: LineGroup & {
    lineId: string;
    number: string;
    costCentre: string | null;
    holderKey: string;
    offerKey: string;
    statusKey: string;
    searchText: string;
  };
  lineCounts: LineGroup & { lines: number };
  poolRankings: { companyId: string; rankedOn: string; lineIds: string[]; cutoffMb: number };
}
