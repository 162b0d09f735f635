export const orderKinds = {};
