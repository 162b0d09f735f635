export interface CoverageTables {}
