import { customers, type Routes } from '../../route.ts';

export const simRoutes = {
  getSim: { method: 'GET', path: '/lines/{lineId}/sim', access: customers },
  revealSimCodes: {
    method: 'POST',
    path: '/lines/{lineId}/sim/reveal',
    access: customers,
    // The password is the proof here: a SIM that is waiting for its PUK receives no SMS.
    allowsUnconfirmed: true,
  },
  listSimLinks: { method: 'GET', path: '/sim-links', access: ['employee'] },
  sendLinkCode: { method: 'POST', path: '/sim-links/otp', access: ['employee'] },
  linkSim: { method: 'POST', path: '/sim-links', access: ['employee'] },
  unlinkSim: { method: 'DELETE', path: '/sim-links/{lineId}', access: ['employee'] },
  listLinkers: { method: 'GET', path: '/linkers', access: ['employee'] },
  removeLinker: { method: 'DELETE', path: '/linkers/{linkerId}', access: ['employee'] },
} as const satisfies Routes;
