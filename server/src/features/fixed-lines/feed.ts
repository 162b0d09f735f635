export const fixedLineKinds = {};
