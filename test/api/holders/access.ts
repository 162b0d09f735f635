export const publicEndpoints = ['openLinesExport'];
