import type { SavingKind } from '@telecom/contract/features/savings/rules';
import type { Generated } from 'kysely';

import type { SpendTables } from './spend.ts';

export interface SavingTables extends SpendTables {
  savingChoices: {
    companyId: string;
    lineId: string;
    kind: SavingKind;
    optionId: string;
    isKept: Generated<boolean>;
    askedAt: Date | null;
  };
  judgedFleets: { companyId: string };
}
