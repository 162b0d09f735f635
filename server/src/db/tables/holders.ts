interface CompanyLine {
  lineId: string;
  companyId: string;
}

export interface HolderTables {
  lineHolders: CompanyLine & { holderName: string | null; costCentre: string | null };
  lineCostCentres: CompanyLine & { since: string; costCentre: string | null };
  costCentreCounts: { companyId: string; name: string; lines: number };
}
