import type { SavingKind } from '@telecom/contract/features/savings/rules';

export interface SavingTables {
  keptSavings: { companyId: string; lineId: string; kind: SavingKind; optionId: string };
}
