export const coverageErrors = {};
