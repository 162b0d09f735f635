export const custodyErrors = {};
