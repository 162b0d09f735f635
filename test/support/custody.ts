import { bodyOf } from './client.ts';

/** What this user can ask about a line's custody. */
export function custodyOf(user, line) {
  const path = `/lines/${line.id}`;
  return {
    access: () => user.read(`${path}/access`),
    end: (body = {}) => user.post(`${path}/access/end`, body),
    give: (holderName = 'Sara Gallo') => user.post(`${path}/access/give`, { holderName }),
    sim: () => user.read(`${path}/sim/block`),
    block: (password) => user.post(`${path}/sim/block`, { password }),
    withdraw: () => user.request('DELETE', `${path}/sim/block`),
    unblock: () => user.post(`${path}/sim/unblock`),
    replace: () => user.post(`${path}/sim/replace`),
  };
}

/** Has billing confirm the line's waiting order or, given a reason, reject it. Gives the order. */
export async function billingDecides({ orderDesk, settle }, line, reason) {
  await settle();
  const order = (await orderDesk.pending()).find(({ lineId }) => lineId === line.id);
  await orderDesk.decide(order.id, reason ? { status: 'rejected', reason } : { status: 'done' });
  await settle();
  return order;
}

/**
 * Asks for every code that someone with this SIM in hand could use, with an `accomplice` of the
 * same company to link it. Gives a function for each way in, to try later.
 */
export async function waysIn({ api, sms, network }, { number: phone }, accomplice) {
  async function codeFrom(request) {
    bodyOf(await request);
    return { phone, code: sms.lastCodeFor(phone) };
  }
  const codeTo = (purpose) => codeFrom(api.post('/auth/otp', { phone, purpose }));
  const [password, consent] = ['scirocco99', true];
  const signIn = { ...(await codeTo('signIn')), consent };
  const register = { ...(await codeTo('register')), password, consent };
  const reset = { ...(await codeTo('reset')), password };
  const link = await codeFrom(accomplice.post('/sim-links/otp', { phone }));

  return {
    register: () => api.post('/auth/register', register),
    signIn: () => api.post('/auth/verify', signIn),
    reset: () => api.post('/auth/reset', reset),
    link: () => accomplice.post('/sim-links', link),
    async network() {
      await network.putInPhone(phone);
      return api.post('/auth/network', { consent }).finally(() => network.putInPhone(null));
    },
  };
}

/** The ways in that are not refused as they would be for a number that is nobody's. */
export async function stillOpen(ways) {
  const open = [];
  for (const [name, attempt] of Object.entries(ways)) {
    const { body } = await attempt();
    if (!['wrongCode', 'numberNotRecognised'].includes(body.code)) open.push(name);
  }
  return open;
}

const many = { count: 1000, seconds: 3600 };
export const roomForCodes = { codesPerRecipient: many, wrongCodesPerRecipient: many };
