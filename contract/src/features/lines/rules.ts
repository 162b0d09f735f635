export const lineKinds = ['mobile', 'fixed'] as const;
export type LineKind = (typeof lineKinds)[number];

export const simTypes = ['standard', 'prepaidBusiness'] as const;
export type SimType = (typeof simTypes)[number];

export const lineStatuses = ['active', 'suspended', 'pendingActivation', 'ceased'] as const;
export type LineStatus = (typeof lineStatuses)[number];

export const lineSorts = ['number', 'holder', 'offer', 'status'] as const;
export type LineSort = (typeof lineSorts)[number];
