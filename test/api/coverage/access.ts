export const publicEndpoints = ['getCoverageTile', 'getBaseTile', 'getMapLibrary', 'getMapWorker'];
