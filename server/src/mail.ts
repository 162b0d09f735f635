import { createTransport } from 'nodemailer';

import type { Settings } from './settings.ts';

export type Mailer = ReturnType<typeof createMailer>;

/** By default nodemailer waits ten minutes for a silent server, and reads any path or URL it is given. */
export function createMailer({ smtpUrl, mailFrom }: Settings) {
  const url = new URL(smtpUrl);
  const defaults = {
    connectionTimeout: '15000',
    socketTimeout: '60000',
    disableFileAccess: 'true',
    disableUrlAccess: 'true',
  };
  url.search = String(
    new URLSearchParams({ ...defaults, ...Object.fromEntries(url.searchParams) }),
  );
  return createTransport(url.href, { from: mailFrom });
}
