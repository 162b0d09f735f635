export const bulkChangeErrors = {};
