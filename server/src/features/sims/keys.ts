// Ties a database to one SIM_KEY, and moves it to another.
import { sql } from 'kysely';

import type { Db } from '../../db/database.ts';
import type { Sweep } from '../../jobs/sweep.ts';
import type { Settings } from '../../settings.ts';
import { SetupError } from '../../setup-error.ts';
import { fingerprintOf, openSimCode, sealSimCode } from './secrets.ts';

const SIMS_AT_ONCE = 1000;

const sealedWith = sql<string>`split_part(pin_enc, '.', 1)`;

/** The first server to start on a database decides its key. One that holds it as its spare changes it. */
export async function adoptSimKey(db: Db, { simKey, accepted }: Settings): Promise<void> {
  const known = accepted.simKeys.map(fingerprintOf);
  const unreadable = await db
    .selectFrom('sims')
    .where(sealedWith, 'not in', known)
    .select('lineId')
    .limit(1)
    .executeTakeFirst();
  if (unreadable) {
    throw new SetupError(
      'This database has PINs encrypted with another key: set it as SIM_KEY, or keep it as SPARE_SIM_KEY until the change of key has finished.',
    );
  }

  const fingerprint = fingerprintOf(simKey);
  await db
    .insertInto('simKey')
    .values({ fingerprint })
    .onConflict((conflict) =>
      conflict
        .constraint('sim_key_pkey')
        .doUpdateSet({ fingerprint })
        .where('simKey.fingerprint', 'in', known),
    )
    .execute();
  await requireSimKey(db, simKey);
}

/** PINs written under another key could never be read again. */
export async function requireSimKey(db: Db, simKey: string): Promise<void> {
  const adopted = await adoptedFingerprint(db);
  if (!adopted) {
    throw new SetupError('Start the server once on this database, so that SIM_KEY can be checked.');
  }
  if (adopted !== fingerprintOf(simKey)) {
    throw new SetupError("Set SIM_KEY to the key that this database's PINs are encrypted with.");
  }
}

export const resealSimCodes: Sweep = {
  name: 'reseal-sim-codes',
  every: 'minute',
  async run({ db, log, settings }) {
    const fingerprint = fingerprintOf(settings.simKey);
    if (settings.accepted.simKeys.length === 1) return;
    if ((await adoptedFingerprint(db)) !== fingerprint) return;

    let after = await resealNext(db, settings, '');
    if (after === undefined) return;
    while (after !== undefined) after = await resealNext(db, settings, after);
    log.info('every PIN has moved to the new key');
  },
};

/** Gives the last line that it reached, if any was left. */
async function resealNext(db: Db, { simKey, accepted }: Settings, after: string) {
  const sims = await db
    .selectFrom('sims')
    .where('lineId', '>', after)
    .where(sealedWith, '<>', fingerprintOf(simKey))
    .selectAll()
    .orderBy('lineId')
    .limit(SIMS_AT_ONCE)
    .execute();

  for (const { lineId, iccid, pinEnc, pukEnc } of sims) {
    const reseal = (sealed: string) =>
      sealSimCode(simKey, iccid, openSimCode(accepted.simKeys, iccid, sealed));
    // The feed may have replaced the card meanwhile.
    await db
      .updateTable('sims')
      .set({ pinEnc: reseal(pinEnc), pukEnc: reseal(pukEnc) })
      .where((eb) => eb.and({ lineId, pinEnc, pukEnc }))
      .execute();
  }
  return sims.at(-1)?.lineId;
}

async function adoptedFingerprint(db: Db) {
  return (await db.selectFrom('simKey').select('fingerprint').executeTakeFirst())?.fingerprint;
}
