import type { SavingKind } from '@telecom/contract/features/savings/rules';
import type { Generated } from 'kysely';

export interface SavingTables {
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
