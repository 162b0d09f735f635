export const topUpErrors = {};
