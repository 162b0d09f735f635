import type { Problem } from '@telecom/contract/errors';
import { API_BASE } from '@telecom/contract/route';
import { routes, type EndpointName } from '@telecom/contract/routes';
import type { Input, Output } from '@telecom/contract/schemas';

import type { World } from './world.ts';

export class ServerRefusal extends Error {
  readonly statusCode: number;

  constructor({ status, title, detail }: Problem) {
    super(detail ?? title);
    this.statusCode = status;
  }
}

/** Calls a public or internal endpoint as the operator's own systems do: over HTTP. */
export async function callServer<Name extends EndpointName>(
  { url, context }: World,
  name: Name,
  input: Input<Name>,
): Promise<Output<Name>> {
  const { query, body } = input as { query?: Record<string, string>; body?: object };
  const { method, path } = routes[name];
  const address = new URL(API_BASE + path, url);
  address.search = String(new URLSearchParams(query));

  const response = await fetch(address, {
    method,
    headers: {
      authorization: `Bearer ${context.settings.internalToken}`,
      ...(body && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new ServerRefusal(await response.json());
  const output: unknown = response.status === 204 ? undefined : await response.json();
  return output as Output<Name>;
}
