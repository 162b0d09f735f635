export const publicEndpoints = [
  'getPortals',
  'register',
  'resetPassword',
  'sendCode',
  'sendResetMail',
  'signInByNetwork',
  'signInWithCode',
  'signInWithPassword',
];
