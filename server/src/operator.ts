import type { BillingFeed } from './operator/billing-feed.ts';
import type { InvoiceArchive } from './operator/invoice-archive.ts';
import type { NetworkIdentity } from './operator/network-identity.ts';
import type { OrderDesk } from './operator/order-desk.ts';
import type { PaymentProvider } from './operator/payment-provider.ts';
import type { SmsSender } from './operator/sms-sender.ts';

export type BackOffice = BillingFeed & OrderDesk & InvoiceArchive;

/** What the telecom operator supplies: the default export of `OPERATOR_MODULE`. */
export interface Operator {
  sms: SmsSender;
  backOffice: BackOffice;
  payments: PaymentProvider;
  /** Without it there is no automatic login. */
  network?: NetworkIdentity;
}

export const operatorMethods = {
  sms: ['send'],
  backOffice: ['changesSince', 'submitOrder', 'invoiceFiles'],
  payments: ['createSession', 'charge', 'statusOf', 'verifyCallback', 'refund'],
  network: ['numberOf'],
} satisfies { [Part in keyof Operator]-?: (keyof NonNullable<Operator[Part]>)[] };
