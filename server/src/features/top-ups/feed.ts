export const topUpKinds = {};
