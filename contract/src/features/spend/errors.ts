export const spendErrors = {
  nothingToExport: {
    status: 409,
    en: 'No invoice was issued in that month.',
    it: 'In quel mese non è stata emessa nessuna fattura.',
  },
};
