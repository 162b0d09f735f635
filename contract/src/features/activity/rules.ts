import { customerOrderTypes } from '../orders/rules.ts';

/** What takes effect at once, with nothing for billing to decide. */
export const immediateActions = [
  'editHolder',
  'importHolders',
  'endAccess',
  'giveLine',
  'voidPassword',
  'withdrawBlock',
  'revealPuk',
] as const;
export type ImmediateAction = (typeof immediateActions)[number];

export const activityActions = [...customerOrderTypes, 'credit', ...immediateActions] as const;
export type ActivityAction = (typeof activityActions)[number];
