export const customers = ['employee', 'manager'] as const;
export type CustomerRole = (typeof customers)[number];

/** An agent is one of the operator's support staff, and belongs to no company. */
export const roles = [...customers, 'agent'] as const;
export type Role = (typeof roles)[number];

/** Who may call: anyone, the operator's own systems, or signed-in users with one of these roles. */
export type Access = 'public' | 'internal' | readonly Role[];

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to `API_BASE`, with parameters in braces: `/lines/{lineId}`. */
  path: `/${string}`;
  access: Access;
  /** Lets through a session that only the mobile network vouches for, which may be a guest's. */
  allowsUnconfirmed?: true;
}

/** After a network sign-in, every write waits for an SMS code unless its route says otherwise. */
export function needsConfirmedSession({ method, access, allowsUnconfirmed }: Route): boolean {
  return typeof access !== 'string' && method !== 'GET' && !allowsUnconfirmed;
}

export type Routes = Record<string, Route>;

export const API_BASE = '/api';

/** A browser sets no header on a WebSocket, so it offers this subprotocol and then its token. */
export const SOCKET_PROTOCOL = 'bearer';

export function fillPath(path: string, valueOf: (parameter: string) => string): string {
  return path.replace(/\{(\w+)\}/g, (_, parameter: string) => valueOf(parameter));
}
