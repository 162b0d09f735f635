export const planOrderTypes = ['changeOffer', 'addOption', 'removeOption'] as const;
export type PlanOrderType = (typeof planOrderTypes)[number];

/** Their target is the line itself. */
export const simOrderTypes = ['blockSim', 'unblockSim', 'replaceSim'] as const;

/** What a customer can order. A credit is an order too, but shows as its top-up. */
export const customerOrderTypes = [...planOrderTypes, ...simOrderTypes] as const;
export type CustomerOrderType = (typeof customerOrderTypes)[number];
export type OrderType = CustomerOrderType | 'credit';

export const orderStatuses = ['pending', 'done', 'rejected'] as const;
export type OrderStatus = (typeof orderStatuses)[number];
