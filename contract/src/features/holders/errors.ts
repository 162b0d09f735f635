export const holderErrors = {};
