import type { Problem } from '@telecom/contract/errors';
import { API_BASE, fillPath } from '@telecom/contract/route';
import { routes, type EndpointName } from '@telecom/contract/routes';
import type { Input, Output } from '@telecom/contract/schemas';
import axios, { isAxiosError } from 'axios';
import { errAsync, ResultAsync } from 'neverthrow';

import { serverOrigin } from '../device/host';
import { isOnline } from '../device/network';
import { currentLanguage } from '../i18n/language';
import { ApiError } from './api-error';
import { askForConfirmation } from './confirmation';
import { endSession, useSession } from './session';

const TIMEOUT_MS = 30_000;

interface AnyInput {
  params?: Record<string, string>;
  query?: object;
  headers?: Record<string, string | undefined>;
  body?: unknown;
}

/** An endpoint that declares no input takes no argument. */
export type InputArgument<Name extends EndpointName> = keyof Input<Name> extends never
  ? []
  : [input: Input<Name>];

/**
 * Calls an endpoint of the contract. If the server first wants the session confirmed by SMS, it
 * waits while the user does that and sends the request again, so no caller has to know.
 */
export function call<Name extends EndpointName>(
  name: Name,
  ...[input]: InputArgument<Name>
): ResultAsync<Output<Name>, ApiError> {
  const token = currentToken();
  const attempt = () => send(name, input ?? {}, token);

  return attempt().orElse((error): ResultAsync<Output<Name>, ApiError> => {
    if (error.code !== 'confirmationRequired' || token !== currentToken()) return errAsync(error);
    return ResultAsync.fromSafePromise(askForConfirmation()).andThen((isConfirmed) =>
      isConfirmed ? attempt() : errAsync(error),
    );
  });
}

function send<Name extends EndpointName>(
  name: Name,
  { params, query, headers, body }: AnyInput,
  token: string | undefined,
): ResultAsync<Output<Name>, ApiError> {
  // Nothing waits for the connection: a change that went out hours later would be a surprise.
  if (!isOnline()) return errAsync(new ApiError('unreachable'));

  const { method, path } = routes[name];
  const request = axios.request<Output<Name>>({
    method,
    baseURL: serverOrigin() + API_BASE,
    url: fillPath(path, (parameter) => encodeURIComponent(params?.[parameter] ?? '')),
    params: query,
    data: body,
    headers: {
      ...headers,
      'Accept-Language': currentLanguage(),
      Authorization: token && `Bearer ${token}`,
    },
    timeout: TIMEOUT_MS,
  });

  return ResultAsync.fromPromise(request, (error) => {
    const problem = isAxiosError<Problem>(error) ? error.response?.data : undefined;
    const code = problem?.code ?? 'unreachable';
    // A refusal that was meant for an earlier session must not end this one.
    if (code === 'unauthenticated' && token && token === currentToken()) endSession('expired');
    return new ApiError(code, problem?.requestId);
  }).map((response) => response.data);
}

function currentToken(): string | undefined {
  return useSession.getState().session?.token;
}
