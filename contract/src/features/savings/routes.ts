import type { Routes } from '../../route.ts';

const access = ['manager'] as const;

export const savingRoutes = {
  listSavings: { method: 'GET', path: '/savings', access },
  getSavingsTotal: { method: 'GET', path: '/savings/total', access },
  keepAsItIs: { method: 'PUT', path: '/lines/{lineId}/savings/kept', access },
  askAgentAboutSaving: { method: 'POST', path: '/lines/{lineId}/savings/agent-requests', access },
} as const satisfies Routes;
