export const savingErrors = {};
