import { createTransport, type SendMailOptions } from 'nodemailer';
import type { Logger } from 'pino';

import type { Settings } from './settings.ts';

export type Mailer = ReturnType<typeof createMailer>;

/**
 * By default nodemailer waits ten minutes for a silent server, reads any path or URL it is given,
 * and sends the password in the clear to a server that offers no TLS.
 */
export function createMailer({ smtpUrl, mailFrom, timeouts }: Settings) {
  const url = new URL(smtpUrl);
  const defaults = {
    connectionTimeout: String(timeouts.mail / 4),
    greetingTimeout: String(timeouts.mail / 2),
    socketTimeout: String(timeouts.mail),
    requireTLS: String(url.password !== ''),
    disableFileAccess: 'true',
    disableUrlAccess: 'true',
  };
  url.search = String(
    new URLSearchParams({ ...defaults, ...Object.fromEntries(url.searchParams) }),
  );
  return createTransport(url.href, { from: mailFrom });
}

/** What the mail server made of one recipient. A deferred one may be tried again. */
type Handover = 'accepted' | 'refused' | 'deferred';

interface SmtpFailure {
  command?: string;
  responseCode?: number;
  recipient?: string;
  rejectedErrors?: SmtpFailure[];
}

/** Sends a message to these of its recipients, and sorts them by outcome. */
export async function deliverMail(
  { mailer, settings, log }: { mailer: Mailer; settings: Settings; log: Logger },
  message: SendMailOptions,
  addresses: string[],
): Promise<Partial<Record<Handover, string[]>>> {
  let failure: SmtpFailure | undefined;
  const { rejectedErrors = [] }: SmtpFailure = await mailer
    .sendMail({ ...message, envelope: { from: settings.mailFrom, to: addresses } })
    .catch((err: SmtpFailure) => {
      log.warn({ err }, 'mail was not accepted');
      return (failure = err);
    });

  const failureOf = (address: string) =>
    rejectedErrors.find(({ recipient }) => recipient === address) ?? failure;
  return Object.groupBy(addresses, (address) => outcomeOf(failureOf(address)));
}

function outcomeOf(failure: SmtpFailure | undefined): Handover {
  if (!failure) return 'accepted';
  // A refused login or sender is a wrong setting, which the operator can still correct.
  const { command, responseCode = 0 } = failure;
  const isAboutThisMail = command === 'RCPT TO' || command === 'DATA';
  return isAboutThisMail && responseCode >= 500 ? 'refused' : 'deferred';
}
