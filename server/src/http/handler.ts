import type { Language } from '@telecom/contract/language';
import type { CustomerRole, Role } from '@telecom/contract/route';
import type { EndpointName, routes } from '@telecom/contract/routes';
import type { Reply, ParsedInput, schemas } from '@telecom/contract/schemas';

import type { Context } from '../context.ts';
import type { EventStream } from '../live/event-stream.ts';
import type { SocketRoom } from '../live/socket.ts';

/** A signed-in customer, whose session was checked for this request. */
export interface Caller {
  sessionId: string;
  userId: string;
  role: CustomerRole;
  companyId: string;
}

export interface AgentCaller {
  sessionId: string;
  userId: string;
  role: 'agent';
}

export type AnyCaller = Caller | AgentCaller;
export type SessionCaller = AnyCaller & { needsConfirmation: boolean };

type CallerWith<Allowed> = Allowed extends 'agent' ? AgentCaller : Caller;

export interface Client {
  address: string;
  /** For rate limits. */
  addressRange: string;
  language: Language;
  /** Unchecked. They are for the operator's module to judge: the server trusts none of them. */
  headers: Record<string, string | string[] | undefined>;
}

export type Request<Name extends EndpointName> = ParsedInput<Name> & {
  client: Client;
  caller: (typeof routes)[Name]['access'] extends readonly (infer Allowed)[]
    ? CallerWith<Allowed>
    : undefined;
};

/**
 * For the hottest reads: a handler whose one statement also reads the session. It passes the role
 * that it found to `admit`, which refuses a caller who is signed out or has the wrong role.
 */
export type OneTripRequest<Name extends EndpointName> = ParsedInput<Name> & {
  sessionId: string;
  admit: (role: Role | undefined) => void;
};

/** Never for a write, which would escape the check that the session is confirmed. */
type OneTripHandler<Name extends EndpointName> = (typeof routes)[Name]['method'] extends 'GET'
  ? { inOneTrip: (context: Context, request: OneTripRequest<Name>) => Promise<Reply<Name>> }
  : never;

interface Opened {
  stream: EventStream;
  socket: SocketRoom;
}

type Result<Name extends EndpointName> = (typeof schemas)[Name] extends {
  opens: infer Kind extends keyof Opened;
}
  ? Opened[Kind]
  : Reply<Name>;

export type Handler<Name extends EndpointName> =
  | ((context: Context, request: Request<Name>) => Promise<Result<Name>>)
  | OneTripHandler<Name>;

export type HandlersFor<Routes> = { [Name in keyof Routes & EndpointName]: Handler<Name> };
