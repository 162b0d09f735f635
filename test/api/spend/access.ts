export const publicEndpoints = ['openSpendExport'];
