/** The orders that end a block. */
export const remedies = ['unblockSim', 'replaceSim'] as const;
export type Remedy = (typeof remedies)[number];

export const blockActions = ['blockSim', 'voidPassword', ...remedies, 'withdrawBlock'] as const;
export type BlockAction = (typeof blockActions)[number];

export const blockEndings = ['unblock', 'newSim', 'withdrawal'] as const;
export type BlockEnding = (typeof blockEndings)[number];
