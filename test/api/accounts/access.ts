export const publicEndpoints = ['register', 'sendCode', 'signInWithCode', 'signInWithPassword'];
