export const orderErrors = {};
