import { customers, type Routes } from '../../route.ts';

export const custodyRoutes = {
  getLineAccess: { method: 'GET', path: '/lines/{lineId}/access', access: ['manager'] },
  endLineAccess: { method: 'POST', path: '/lines/{lineId}/access/end', access: ['manager'] },
  giveLine: { method: 'POST', path: '/lines/{lineId}/access/give', access: ['manager'] },
  getSimBlock: { method: 'GET', path: '/lines/{lineId}/sim/block', access: customers },
  blockSim: {
    method: 'POST',
    path: '/lines/{lineId}/sim/block',
    access: customers,
    // The password is the proof here: an SMS would go to whoever has the SIM.
    allowsUnconfirmed: true,
  },
  withdrawBlock: { method: 'DELETE', path: '/lines/{lineId}/sim/block', access: customers },
  unblockSim: { method: 'POST', path: '/lines/{lineId}/sim/unblock', access: ['manager'] },
  replaceSim: { method: 'POST', path: '/lines/{lineId}/sim/replace', access: ['manager'] },
} as const satisfies Routes;
