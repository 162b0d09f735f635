export const payModes = ['oneOff', 'instalments'] as const;
export type PayMode = (typeof payModes)[number];

export const payStatuses = ['regular', 'late', 'completed'] as const;
export type PayStatus = (typeof payStatuses)[number];
