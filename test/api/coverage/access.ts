export const publicEndpoints = ['getCoverageTile', 'getBaseTile', 'getMapWorker'];
