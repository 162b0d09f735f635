export const coverageErrors = {
  outsideCoverageData: {
    status: 404,
    en: 'We have no coverage data for this point.',
    it: 'Non abbiamo dati di copertura per questo punto.',
  },
};
