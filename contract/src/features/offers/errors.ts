export const offerErrors = {};
