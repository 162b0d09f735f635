import type { Problem } from '@telecom/contract/errors';
import { API_BASE } from '@telecom/contract/route';
import { routes } from '@telecom/contract/routes';
import type { Input, Output } from '@telecom/contract/schemas';

import { PanelError } from '../panel/section.ts';
import type { World } from '../world.ts';

/** Calls the server as the operator's own systems do: over HTTP, with the internal token. */
export async function callInternal<Name extends 'createManager' | 'removeManager'>(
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
  if (!response.ok) {
    const { title, detail }: Problem = await response.json();
    throw new PanelError(detail ?? title);
  }
  const output: unknown = response.status === 204 ? undefined : await response.json();
  return output as Output<Name>;
}
