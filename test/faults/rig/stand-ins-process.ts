// The operator's systems. They reach PostgreSQL directly, so no fault of the servers' touches them.
import { setTimeout } from 'node:timers/promises';

import { startStandIns } from '../../../dev/stand-ins/stand-ins.ts';
import { openStore } from '../../../dev/stand-ins/store.ts';
import { fastClock } from './clock.ts';
import { serveMethodsOf } from './remote.ts';

process.on('disconnect', () => process.exit());
const { databaseUrl, startedAt } = JSON.parse(process.argv[2]);

const standIns = await startStandIns(await openStore(databaseUrl), fastClock(startedAt));
const { operator, addresses, sms, mail } = standIns;

const isAlert = (text) => text.startsWith('Area Business:');
const { url } = await serveMethodsOf({
  ...standIns,
  ...operator,
  callBackTo: (server) => void (addresses.server = server),
  alertedNumbers: () => sms.messages.filter(({ text }) => isAlert(text)).map(({ to }) => to),
  alertMails: () => mail.messages.filter(({ subject }) => isAlert(subject)).map(({ text }) => text),
  invoiceMails: () =>
    mail.messages
      .filter(({ attachments }) => attachments.length > 0)
      .map(({ recipients: [address], messageId }) => ({ address, messageId })),
});
process.send({ url, smtpUrl: mail.url });

// A callback to a server that has just died is lost, as a real one would be.
for (;;) await Promise.allSettled([standIns.runRoutines(), setTimeout(500)]);
