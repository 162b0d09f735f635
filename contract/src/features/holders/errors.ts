export const holderErrors = {
  linkExpired: {
    status: 410,
    en: 'This link has expired. Download the file again from the app.',
    it: 'Questo link è scaduto. Scarica di nuovo il file dall’app.',
  },
};
