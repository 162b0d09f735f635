import { defaultLimits } from '@telecom/server/limits';

export const noLimits = Object.fromEntries(
  Object.entries(defaultLimits).map(([name, limit]) => [name, { ...limit, count: 1e9 }]),
);
