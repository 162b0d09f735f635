import type { Sweep } from '../../jobs/sweep.ts';

export const forgetExpired: Sweep = {
  name: 'forget-expired-logins',
  every: 'hour',
  async run({ db, clock }) {
    await db.deleteFrom('codes').where('expiresAt', '<=', clock.now()).execute();
    await db.deleteFrom('sessions').where('expiresAt', '<=', clock.now()).execute();
  },
};
