import { msg } from '@lingui/core/macro';
import type { Invoice } from '@telecom/contract/features/invoices/schemas';

export const categoryNames = {
  offer: msg`Offer fees`,
  option: msg`Options`,
  roaming: msg`Usage abroad`,
  extraUsage: msg`Extra usage`,
  instalment: msg`Device instalments`,
  oneOff: msg`One-off items`,
};

export function invoiceTitle({ number, amountCents }: Invoice) {
  return amountCents < 0 ? msg`Credit note ${number}` : msg`Invoice ${number}`;
}
