import type { Routes } from '../../route.ts';

const access = ['manager'] as const;

export const holderRoutes = {
  editHolder: { method: 'PATCH', path: '/lines/{lineId}/holder', access },
  listCostCentres: { method: 'GET', path: '/cost-centres', access },
  importHolders: { method: 'POST', path: '/holders/import', access },
  createLinesExportLink: { method: 'POST', path: '/holders/export', access },
  openLinesExport: { method: 'GET', path: '/holders/export.xlsx', access: 'public' },
} as const satisfies Routes;
