import { once } from 'node:events';

import { createMailer } from '@telecom/server/mail';
import { defaultTimeouts } from '@telecom/server/timeouts';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

test('the password is not sent to a mail server that offers no TLS', async () => {
  const passwords = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ password }, _session, done) => done(null, { user: passwords.push(password) }),
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());

  const mailer = createMailer({
    smtpUrl: `smtp://app:secret@127.0.0.1:${server.address().port}`,
    mailFrom: 'app@example.com',
    timeouts: defaultTimeouts,
  });
  await expect(mailer.sendMail({ to: 'anna@example.com', text: '' })).rejects.toThrow('STARTTLS');
  expect(passwords).toEqual([]);
});
