import type { z } from 'zod';

import { accountSchemas } from './features/accounts/schemas.ts';
import { feedSchemas } from './features/feed/schemas.ts';
import { lineSchemas } from './features/lines/schemas.ts';
import { systemSchemas } from './features/system/schemas.ts';
import type { EndpointName } from './routes.ts';

export const schemas = {
  ...accountSchemas,
  ...feedSchemas,
  ...lineSchemas,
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
};

/** What a handler returns. */
export type Reply<Name extends EndpointName> = Schemas[Name] extends { output: infer Schema }
  ? z.input<Schema>
  : void;

/** What a client receives. */
export type Output<Name extends EndpointName> = Schemas[Name] extends { output: infer Schema }
  ? z.output<Schema>
  : void;
