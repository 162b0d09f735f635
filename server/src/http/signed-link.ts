// A browser opens a file without the app's token, so the link itself is the permission.
import { MINUTE_MS } from '@telecom/contract/calendar';
import { API_BASE } from '@telecom/contract/route';
import { routes, type EndpointName } from '@telecom/contract/routes';
import type { ParsedInput } from '@telecom/contract/schemas';

import { fromNow } from '../clock.ts';
import type { Context } from '../context.ts';
import { isSameSecret, sign } from '../secrets.ts';
import { Refusal } from './refusal.ts';

interface Signed {
  expires: number;
  signature: string;
}

type Unsigned<Name extends EndpointName> =
  ParsedInput<Name> extends { query: infer Query extends Signed }
    ? Omit<Query, keyof Signed>
    : never;

/** A link that opens this public endpoint, with exactly this query, for a minute. */
export function signLink<Name extends EndpointName>(
  context: Context,
  name: Name,
  query: Unsigned<Name>,
) {
  const search = toSearch({ ...query, expires: fromNow(context.clock, MINUTE_MS).getTime() });
  search.set('signature', signatureOf(context, name, search));
  return { url: `${API_BASE}${routes[name].path}?${search}` };
}

export function requireSignedLink(
  context: Context,
  name: EndpointName,
  { signature, ...query }: Signed,
): void {
  if (!isSameSecret(signature, signatureOf(context, name, toSearch(query)))) {
    throw new Refusal('notFound');
  }
  if (context.clock.now().getTime() >= query.expires) throw new Refusal('linkExpired');
}

function toSearch(query: object): URLSearchParams {
  const search = new URLSearchParams(
    Object.entries(query).filter(([, value]) => value !== undefined),
  );
  search.sort();
  return search;
}

function signatureOf({ settings }: Context, name: EndpointName, search: URLSearchParams): string {
  return sign(settings.sessionSecret, 'link', name, search.toString());
}
