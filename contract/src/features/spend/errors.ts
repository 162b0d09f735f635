export const spendErrors = {};
