export const simErrors = {};
