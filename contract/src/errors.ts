import { accountErrors } from './features/accounts/errors.ts';
import { bulkChangeErrors } from './features/bulk-changes/errors.ts';
import { chatErrors } from './features/chat/errors.ts';
import { coverageErrors } from './features/coverage/errors.ts';
import { custodyErrors } from './features/custody/errors.ts';
import { holderErrors } from './features/holders/errors.ts';
import { invoiceErrors } from './features/invoices/errors.ts';
import { lineErrors } from './features/lines/errors.ts';
import { offerErrors } from './features/offers/errors.ts';
import { orderErrors } from './features/orders/errors.ts';
import { savingErrors } from './features/savings/errors.ts';
import { simErrors } from './features/sims/errors.ts';
import { spendErrors } from './features/spend/errors.ts';
import { topUpErrors } from './features/top-ups/errors.ts';

/** Each stable error code, with its HTTP status and the sentence that the API and the app give. */
export const errors = {
  invalidInput: {
    status: 400,
    en: 'Some of the details are not valid. Check them and try again.',
    it: 'Alcuni dati non sono validi. Controllali e riprova.',
  },
  unauthenticated: {
    status: 401,
    en: 'Your session has ended. Sign in again.',
    it: 'La sessione è terminata. Accedi di nuovo.',
  },
  forbidden: {
    status: 403,
    en: 'Your account cannot do this.',
    it: 'Il tuo account non può eseguire questa operazione.',
  },
  notFound: {
    status: 404,
    en: 'It does not exist, or it is not part of your account.',
    it: 'Non esiste, oppure non fa parte del tuo account.',
  },
  linkExpired: {
    status: 410,
    en: 'This link has expired. Open the file from the app again.',
    it: 'Il link è scaduto. Apri di nuovo il file dall’app.',
  },
  tooLarge: {
    status: 413,
    en: 'This is too large to send.',
    it: 'È troppo grande per essere inviato.',
  },
  unsupportedMediaType: {
    status: 415,
    en: 'This kind of content is not accepted.',
    it: 'Questo tipo di contenuto non è accettato.',
  },
  tooManyAttempts: {
    status: 429,
    en: 'Too many attempts. Try again later.',
    it: 'Troppi tentativi. Riprova più tardi.',
  },
  internal: {
    status: 500,
    en: 'Something went wrong on our side.',
    it: 'Si è verificato un problema da parte nostra.',
  },
  unavailable: {
    status: 503,
    en: 'The service is not available. Try again shortly.',
    it: 'Il servizio non è disponibile. Riprova tra poco.',
  },
  ...accountErrors,
  ...savingErrors,
  ...spendErrors,
  ...custodyErrors,
  ...bulkChangeErrors,
  ...holderErrors,
  ...chatErrors,
  ...lineErrors,
  ...coverageErrors,
  ...invoiceErrors,
  ...simErrors,
  ...topUpErrors,
  ...offerErrors,
  ...orderErrors,
} satisfies Record<string, { status: number; en: string; it: string }>;

export type ErrorCode = keyof typeof errors;

/** The body of every error: `application/problem+json`, as in RFC 9457. */
export interface Problem {
  status: number;
  code: ErrorCode;
  title: string;
  detail?: string;
  /** With a 500 or a 503: the `reqId` of the request's lines in the log. */
  requestId?: string;
}
