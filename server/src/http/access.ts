import type { Role, Route } from '@telecom/contract/route';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../context.ts';
import { isSameSecret } from '../secrets.ts';
import { Refusal } from './refusal.ts';

export function requireInternalToken({ settings }: Context, request: FastifyRequest): void {
  const given = bearerToken(request);
  if (!settings.accepted.internalTokens.some((token) => isSameSecret(given, token))) {
    throw new Refusal('unauthenticated');
  }
}

export function requireSessionId({ tokens }: Context, request: FastifyRequest): string {
  const sessionId = tokens.sessionIdOf(bearerToken(request));
  if (!sessionId) throw new Refusal('unauthenticated');
  return sessionId;
}

export function requireRole({ access }: Route, role: Role | undefined): void {
  if (!role) throw new Refusal('unauthenticated');
  if (typeof access === 'string' || !access.includes(role)) throw new Refusal('forbidden');
}

function bearerToken(request: FastifyRequest): string {
  const header = request.headers.authorization ?? '';
  return /^bearer /i.test(header) ? header.slice('bearer '.length) : '';
}
