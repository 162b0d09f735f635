export const deviceKinds = {};
