import type { z } from 'zod';

import { abroadSchemas } from './features/abroad/schemas.ts';
import { accountSchemas } from './features/accounts/schemas.ts';
import { activitySchemas } from './features/activity/schemas.ts';
import { bulkChangeSchemas } from './features/bulk-changes/schemas.ts';
import { chatSchemas } from './features/chat/schemas.ts';
import { companySchemas } from './features/company/schemas.ts';
import { coverageSchemas } from './features/coverage/schemas.ts';
import { custodySchemas } from './features/custody/schemas.ts';
import { deviceSchemas } from './features/devices/schemas.ts';
import { feedSchemas } from './features/feed/schemas.ts';
import { fixedLineSchemas } from './features/fixed-lines/schemas.ts';
import { helpSchemas } from './features/help/schemas.ts';
import { holderSchemas } from './features/holders/schemas.ts';
import { invoiceSchemas } from './features/invoices/schemas.ts';
import { lineSchemas } from './features/lines/schemas.ts';
import { notificationSchemas } from './features/notifications/schemas.ts';
import { offerSchemas } from './features/offers/schemas.ts';
import { orderSchemas } from './features/orders/schemas.ts';
import { savingSchemas } from './features/savings/schemas.ts';
import { simSchemas } from './features/sims/schemas.ts';
import { spendSchemas } from './features/spend/schemas.ts';
import { systemSchemas } from './features/system/schemas.ts';
import { topUpSchemas } from './features/top-ups/schemas.ts';
import { usageSchemas } from './features/usage/schemas.ts';
import type { EndpointName } from './routes.ts';

export const schemas = {
  ...accountSchemas,
  ...feedSchemas,
  ...lineSchemas,
  ...usageSchemas,
  ...orderSchemas,
  ...offerSchemas,
  ...topUpSchemas,
  ...simSchemas,
  ...companySchemas,
  ...invoiceSchemas,
  ...fixedLineSchemas,
  ...deviceSchemas,
  ...coverageSchemas,
  ...abroadSchemas,
  ...helpSchemas,
  ...notificationSchemas,
  ...chatSchemas,
  ...holderSchemas,
  ...bulkChangeSchemas,
  ...custodySchemas,
  ...activitySchemas,
  ...spendSchemas,
  ...savingSchemas,
  ...systemSchemas,
};

type Schemas = typeof schemas;
type InputPart<Name extends EndpointName> = keyof Schemas[Name] &
  ('params' | 'query' | 'headers' | 'body');

/** What a client sends. */
export type Input<Name extends EndpointName> = {
  [Part in InputPart<Name>]: z.input<Schemas[Name][Part]>;
};

/** What a handler receives, once validated. */
export type ParsedInput<Name extends EndpointName> = {
  [Part in InputPart<Name>]: z.output<Schemas[Name][Part]>;
} & (Schemas[Name] extends { rawBody: object } ? { bytes: Uint8Array } : unknown);

export interface FileReply {
  content: Uint8Array;
  headers?: Record<string, string>;
}

/** What a handler returns. */
export type Reply<Name extends EndpointName> = Schemas[Name] extends { output: infer Schema }
  ? z.input<Schema>
  : Schemas[Name] extends { produces: string }
    ? FileReply
    : void;

/** What a client receives. */
export type Output<Name extends EndpointName> = Schemas[Name] extends { output: infer Schema }
  ? z.output<Schema>
  : void;
