import type { Language } from '@telecom/contract/language';
import type { Role } from '@telecom/contract/route';
import type { EndpointName, routes } from '@telecom/contract/routes';
import type { Reply, ParsedInput } from '@telecom/contract/schemas';

import type { Context } from '../context.ts';

/** A signed-in user, whose session was checked for this request. */
export interface Caller {
  sessionId: string;
  userId: string;
  role: Role;
  companyId: string;
}

export interface Client {
  address: string;
  language: Language;
  /** Unchecked. They are for the operator's module to judge: the server trusts none of them. */
  headers: Record<string, string | string[] | undefined>;
}

export type Request<Name extends EndpointName> = ParsedInput<Name> & {
  client: Client;
  caller: (typeof routes)[Name]['access'] extends string ? undefined : Caller;
};

/**
 * For the hottest reads: a handler whose one statement also reads the session. It passes the role
 * that it found to `admit`, which refuses a caller who is signed out or has the wrong role.
 */
export type OneTripRequest<Name extends EndpointName> = ParsedInput<Name> & {
  sessionId: string;
  admit: (role: Role | undefined) => void;
};

export type Handler<Name extends EndpointName> =
  | ((context: Context, request: Request<Name>) => Promise<Reply<Name>>)
  | { inOneTrip: (context: Context, request: OneTripRequest<Name>) => Promise<Reply<Name>> };

export type HandlersFor<Routes> = { [Name in keyof Routes & EndpointName]: Handler<Name> };
