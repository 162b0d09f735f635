// A small demo, with a session for each role and one of each thing that has a screen.
import { once } from 'node:events';

import { onStopSignal } from '@telecom/server/stop-signal';

import { startDemo } from '../../dev/demo/demo.ts';
import { demoSession } from '../../dev/demo/logins.ts';
import { waitingRoom } from '../support/chat.ts';
import { bodyOf, createClient } from '../support/client.ts';
import { startTestWorld } from '../support/test-world.ts';

const abandoned = once(process, 'disconnect');
const world = await startTestWorld();
onStopSignal(() => world.close());
try {
  await startDemo(world, { mostLines: 20 });
  process.send(await setScene());
  await abandoned;
} finally {
  await world.close();
}

async function setScene() {
  const sessions = {
    employee: await demoSession(world, '348 100 0001'),
    manager: await demoSession(world, 'giulia@bellandi.example'),
    agent: await demoSession(world, 'sara@operatore.example'),
    otherFamily: await demoSession(world, '335 200 0001'),
  };
  const manager = createClient(world.url, sessions.manager.token);
  const firstOf = async (path) => (await manager.read(path)).items[0].id;

  const change = { selection: { lineIds: ['L-105'] }, type: 'addOption', optionId: 'P-102' };
  const bulkChange = await manager.post('/bulk-changes', change, { 'idempotency-key': 'first' });
  const { threadId } = await waitingRoom(world, await world.given.employee());

  const { line, token, user, deviceKey } = await world.given.employee();
  return {
    url: world.url,
    panelUrl: world.panelUrl,
    sessions,
    /** Has no usage yet, so a test decides when its thresholds are passed. */
    newEmployee: { line, session: { token, user, deviceKey } },
    parameters: {
      bulkChangeId: bodyOf(bulkChange).id,
      cause: 'newLines',
      invoiceId: await firstOf('/invoices'),
      iso2: 'CH',
      lineId: 'L-101',
      promotionId: await firstOf('/promotions'),
      requestId: await firstOf('/fixed-line-requests'),
      threadId,
      topUpId: await firstOf('/lines/L-101/top-ups'),
    },
  };
}
