import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { callbackify } from 'node:util';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';

/** A real SMTP listener on loopback. It refuses for good any address at `refused.example`. */
export async function startMailbox() {
  const messages: (ParsedMail & { recipients: string[] })[] = [];
  const state = { isDown: false };
  const refusal = (responseCode: number, message: string) =>
    Object.assign(new Error(message), { responseCode });

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) =>
      done(state.isDown ? refusal(421, 'Service not available') : null),
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith('@refused.example') ? refusal(550, 'No such mailbox') : null),
    onData: callbackify(async (stream: SMTPServerDataStream, { envelope }: SMTPServerSession) => {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ ...(await simpleParser(stream)), recipients });
    }),
  });
  // A client that hangs up is no fault of the listener.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    messages,
    state,
    sentTo: (address: string) => messages.filter(({ recipients }) => recipients.includes(address)),
    close: () => new Promise<void>((closed) => smtp.close(closed)),
  };
}
