export interface CoverageTables {
  coverageGrid: { version: string; cellMetres: number; maxZoom: number };
  coverageTiles: { z: number; x: number; y: number; pixels: Buffer };
}
