// What lies between one server and its partners. Each can hang, fail or answer twice.
import { answerCalls } from './remote.ts';
import { openWire } from './wire.ts';

const partnerOf = { payments: 'gateway', backOffice: 'billing', sms: 'SMS' };

/** Tells `witness` of each call, `before` it takes effect and `after`, but before the server knows. */
export async function openPartnerWires({ standIns, smtpUrl, random }, witness) {
  const troubles = new Map();

  const calls = await answerCalls(async (name, args) => {
    const trouble = troubles.get(partnerOf[name.split('.')[0]]);
    const fault = trouble?.fault;
    if (trouble) trouble.calls++;
    // A call that hangs takes effect in the end, perhaps long after the server has given up on it.
    if (fault === 'hangs') await trouble.mended.promise;
    if (fault === 'fails' && random.chance(0.5)) throw new Error('It failed, and did nothing.');

    witness(`before ${name} ${JSON.stringify(args)}`);
    const result = await standIns(name, ...args);
    witness(`after ${name} ${JSON.stringify([args, result])}`);

    if (fault === 'fails') throw new Error('It failed, having done its work.');
    return fault === 'answers twice' ? repeat(name, args, result) : result;
  });

  const repeatedDecisions = new Set();
  async function repeat(name, args, result) {
    if (name === 'payments.charge' || name === 'payments.statusOf') {
      const notice = { sessionId: args[0], state: result };
      const callbacks = [1, 2].map(() => standIns('gateway.sendCallback', notice));
      await Promise.any(callbacks);
      return result;
    }
    if (name !== 'backOffice.changesSince') return standIns(name, ...args);

    for (const { kind, record } of result) {
      if (kind !== 'orders' || repeatedDecisions.has(record.id)) continue;
      repeatedDecisions.add(record.id);
      await standIns('billing.publish', kind, [record]);
    }
    return result.flatMap((change) => [change, change]);
  }

  const mail = await openWire(smtpUrl, () => {
    const trouble = troubles.get('mail');
    const fault = trouble?.fault;
    if (trouble) trouble.calls++;
    // It goes wrong either at once, or when the message has already been taken.
    const isAtOnce = fault !== 'answers twice' && random.chance(0.5);
    return {
      sent: (bytes) => bytes,
      async answered(bytes) {
        if (bytes.includes('message queued')) witness('after mail is accepted');
        else if (!isAtOnce) return bytes;

        if (fault === 'hangs') await trouble.mended.promise;
        if (fault === 'fails') return '451 Try again later\r\n';
        return fault === 'answers twice' ? Buffer.concat([bytes, bytes]) : bytes;
      },
    };
  });

  return {
    url: calls.url,
    smtpUrl: mail.url,
    break: (partner, fault) =>
      troubles.set(partner, { fault, calls: 0, mended: Promise.withResolvers() }),
    troubledCalls: (partner) => troubles.get(partner).calls,
    mend() {
      for (const { mended } of troubles.values()) mended.resolve();
      troubles.clear();
    },
    close() {
      calls.close();
      mail.close();
    },
  };
}
