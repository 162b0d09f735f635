/** The way that a request goes, unless it is cancelled. */
export const activationSteps = ['received', 'check', 'scheduled', 'activated'] as const;

export const requestSteps = [...activationSteps, 'cancelled'] as const;
export type RequestStep = (typeof requestSteps)[number];

export const requestStates = ['open', 'closed'] as const;
export type RequestState = (typeof requestStates)[number];
