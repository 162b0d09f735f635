export const allowanceNames = ['dataMb', 'roamingDataMb', 'minutes', 'sms'] as const;
export type AllowanceName = (typeof allowanceNames)[number];

export const optionOrderTypes = ['addOption', 'removeOption'] as const;
export type OptionOrderType = (typeof optionOrderTypes)[number];

type Allowances = Record<AllowanceName, number | null>;

/** The allowances that this much usage would go beyond. */
export function exceededBy(plan: Allowances, usage: Record<AllowanceName, number>) {
  return allowanceNames.filter((name) => usage[name] > (plan[name] ?? Infinity));
}

/** Whether all that the option adds is already unlimited in the offer. */
export function addsNothing(option: Allowances, offer: Allowances): boolean {
  const added = allowanceNames.filter((name) => option[name] !== 0);
  return added.length > 0 && added.every((name) => offer[name] === null);
}
