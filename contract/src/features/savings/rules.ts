export const savingKinds = ['idleLine', 'unusedOption', 'cheaperOffer'] as const;
export type SavingKind = (typeof savingKinds)[number];
