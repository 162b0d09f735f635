import { randomUUID } from 'node:crypto';

import { sweeps } from '@telecom/server/features/jobs';

import { bodyOf, createClient } from './client.ts';
import { aCompany, aLine, anOffer } from './records.ts';

export const PASSWORD = 'tramontana27';

// The others follow the clock. They take time, and might heal what a load ought to have done.
const followingLoads = sweeps.filter(({ name }) =>
  /^(sync|alert-new|rank|analyse|reconcile)-/.test(name),
);

/** Sets the scene the way it comes about in production: through billing's feed and the API. */
export function createGiven(world, { api, internal }) {
  const signedIn = (session) => ({ ...createClient(world.url, session.token), ...session });

  const given = {
    /** Publishes records and waits until the server has loaded them. Gives back the first. */
    async feed(kind, ...records) {
      await world.billing.publish(kind, records);
      await world.settle(followingLoads);
      return records[0];
    },

    company: (fields) => given.feed('companies', aCompany(fields)),

    /** A line, of a new company and on a new offer unless `companyId` and `offerId` say otherwise. */
    async line({ company: companyFields, offer: offerFields, ...fields } = {}) {
      const [company, offer] = [aCompany(companyFields), anOffer(offerFields)];
      if (!fields.companyId) await world.billing.publish('companies', [company]);
      if (!fields.offerId) await world.billing.publish('offers', [offer]);
      return given.feed('lines', aLine({ companyId: company.id, offerId: offer.id, ...fields }));
    },

    /** A client signed in as the newly registered holder of this line. */
    async holderOf(line) {
      const phone = line.number;
      bodyOf(await api.post('/auth/otp', { phone, purpose: 'register' }));
      const form = { phone, code: world.sms.lastCodeFor(phone), password: PASSWORD, consent: true };
      return { ...signedIn(bodyOf(await api.post('/auth/register', form))), line };
    },

    employee: async (lineFields) => given.holderOf(await given.line(lineFields)),

    /** Links a line of their company to this employee's login. */
    async link(employee, { number: phone }) {
      bodyOf(await employee.post('/sim-links/otp', { phone }));
      bodyOf(await employee.post('/sim-links', { phone, code: world.sms.lastCodeFor(phone) }));
    },

    /** A client signed in by the network as this line's holder, and not yet confirmed by SMS. */
    async onNetwork(line) {
      await world.network.putInPhone(line.number);
      const session = bodyOf(await api.post('/auth/network', { consent: true }));
      await world.network.putInPhone(null);
      return { ...signedIn(session), line };
    },

    /** A client signed in as a new manager of this company. */
    async managerOf(companyId) {
      const { vatNumber } = await world.context.db
        .selectFrom('companies')
        .where('id', '=', companyId)
        .select('vatNumber')
        .executeTakeFirstOrThrow();
      const email = `manager-${randomUUID().slice(0, 8)}@example.com`;
      bodyOf(await internal.post('/internal/managers', { vatNumber, email, password: PASSWORD }));
      return given.signIn({ email });
    },

    /** A client signed in as a new support agent. */
    async agent() {
      const email = `agent-${randomUUID().slice(0, 8)}@example.com`;
      bodyOf(await internal.post('/internal/agents', { email, password: PASSWORD }));
      return given.signIn({ email });
    },

    /** A client with a new session of an existing login: `{ phone }` or `{ email }`. */
    signIn: async (login) =>
      signedIn(bodyOf(await api.post('/auth/login', { password: PASSWORD, ...login }))),
  };
  return given;
}
