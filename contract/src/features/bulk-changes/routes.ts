import type { Routes } from '../../route.ts';

const access = ['manager'] as const;

export const bulkChangeRoutes = {
  listOptions: { method: 'GET', path: '/options', access },
  previewBulkChange: { method: 'POST', path: '/bulk-changes/preview', access },
  createBulkChange: { method: 'POST', path: '/bulk-changes', access },
  getBulkChange: { method: 'GET', path: '/bulk-changes/{bulkChangeId}', access },
  listBulkChangeLines: { method: 'GET', path: '/bulk-changes/{bulkChangeId}/lines', access },
} as const satisfies Routes;
