export const chatErrors = {
  chatNotClaimed: {
    status: 409,
    en: 'Take this chat first.',
    it: 'Prima prendi in carico questa chat.',
  },
  socketRequired: {
    status: 426,
    en: 'Open this address as a WebSocket.',
    it: 'Apri questo indirizzo come WebSocket.',
  },
};
