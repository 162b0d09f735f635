import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { FaqCategory } from '@telecom/contract/features/help/rules';

export const categoryNames: Record<FaqCategory, MessageDescriptor> = {
  credit: msg`Credit`,
  usage: msg`Usage`,
  'top-up': msg`Top-ups`,
  'top-up-failed': msg`Top-up problems`,
  offer: msg`Offer`,
  options: msg`Options`,
  alerts: msg`Alerts`,
  roaming: msg`Abroad`,
  coverage: msg`Coverage`,
  'pin-puk': msg`PIN and PUK`,
  'lost-sim': msg`Lost or stolen`,
  'linked-sims': msg`Linked SIMs`,
  holders: msg`Holders and hand-overs`,
  password: msg`Password and sign-in`,
  invoices: msg`Invoices`,
  'invoice-send': msg`Sending invoices`,
  'fixed-line': msg`Fixed lines`,
  devices: msg`Devices`,
  'app-data': msg`The app and your data allowance`,
  agent: msg`Talking to a person`,
};
