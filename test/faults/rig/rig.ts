import { createInterface } from 'node:readline';

import { openDatabase } from '@telecom/server/db/database';
import { toSettings } from '@telecom/server/settings';

import { createScratchDatabase } from '../../../dev/databases.ts';
import { readDevVariables } from '../../../dev/variables.ts';
import { startChild } from './child.ts';
import { openDatabaseWire } from './database-wire.ts';
import { openPartnerWires } from './partner-wires.ts';
import { callAt } from './remote.ts';

/** Two server processes, each on wires of its own to the database and to the stand-ins' process. */
export async function startRig({ random, settings, onMoment }) {
  await using starting = new AsyncDisposableStack();
  const variables = readDevVariables();
  const database = await createScratchDatabase(variables.DATABASE_URL);
  starting.defer(database.drop);
  const { pool } = openDatabase(database.url, () => {});
  starting.defer(() => pool.end());

  const startedAt = Date.now();
  const operator = await startChild('stand-ins-process.ts', {
    databaseUrl: database.url,
    startedAt,
  });
  starting.defer(operator.kill);
  const standIns = (name, ...args) => callAt(operator.url, name, ...args);

  const seats = [{}, {}];
  const servers = () => seats.flatMap(({ server }) => server ?? []);
  const crashes = [];
  const errors = [];
  let trap;

  async function start(seat) {
    const server = await startChild('server-process.ts', {
      startedAt,
      partnersUrl: seat.partners.url,
      settings: {
        ...toSettings({
          ...variables,
          DATABASE_URL: seat.database.url,
          SMTP_URL: seat.partners.smtpUrl,
          HOST: '127.0.0.1',
          PORT: 0,
          LOG_LEVEL: 'error',
        }),
        ...settings,
      },
    });
    createInterface(server.output).on('line', (line) => errors.push(line));
    void server.ended.then((exit) => seat.server === server && crashes.push(exit));
    seat.server = server;
    await standIns('callBackTo', server.url);
  }

  function kill(seat) {
    const { server } = seat;
    seat.server = undefined;
    return Promise.all([server?.kill(), standIns('callBackTo', servers()[0]?.url)]);
  }

  for (const seat of seats) {
    function witness(moment) {
      onMoment(moment);
      if (!seat.server || !trap?.moment.test(moment)) return;
      seat.restarted = kill(seat).then(() => start(seat));
      trap.resolve();
      trap = undefined;
      throw new Error('The server died here.');
    }
    seat.database = await openDatabaseWire(database.url, witness);
    starting.defer(seat.database.close);
    seat.partners = await openPartnerWires({ ...operator, standIns, random }, witness);
    starting.defer(seat.partners.close);
    starting.defer(() => kill(seat));
  }
  await Promise.all(seats.map(start));

  const running = starting.move();
  return {
    servers,
    standIns,
    crashes,
    errors,
    internalToken: variables.INTERNAL_TOKEN,
    rows: async (text, values) => (await pool.query(text, values)).rows,

    /** Kills the next server to reach this moment, and starts another in its place. */
    killAt: (moment) => new Promise((resolve) => (trap = { moment, resolve })),
    restarted: () => Promise.all(seats.map((seat) => seat.restarted)),
    setForRestarts: (changes) => void Object.assign(settings, changes),
    breakDatabase: (how) => seats.forEach((seat) => seat.database[how]()),
    breakPartner: (partner, fault) => seats.forEach((seat) => seat.partners.break(partner, fault)),
    /** How many calls have met this partner's present fault. */
    troubledCalls: (partner) =>
      seats.reduce((sum, { partners }) => sum + partners.troubledCalls(partner), 0),
    mend: () => Promise.all(seats.flatMap((seat) => [seat.database.mend(), seat.partners.mend()])),
    close: () => running.disposeAsync(),
  };
}
