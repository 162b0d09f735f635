import type { Role } from '@telecom/contract/route';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../context.ts';
import { isSameSecret } from '../secrets.ts';
import { Refusal } from './refusal.ts';

export function requireInternalToken({ settings }: Context, request: FastifyRequest): void {
  if (!isSameSecret(bearerToken(request), settings.internalToken)) {
    throw new Refusal('unauthenticated');
  }
}

export function requireSessionId({ tokens }: Context, request: FastifyRequest): string {
  const sessionId = tokens.sessionIdOf(bearerToken(request));
  if (!sessionId) throw new Refusal('unauthenticated');
  return sessionId;
}

export function requireRole(allowed: readonly Role[], role: Role | undefined): void {
  if (!role) throw new Refusal('unauthenticated');
  if (!allowed.includes(role)) throw new Refusal('forbidden');
}

function bearerToken(request: FastifyRequest): string {
  const header = request.headers.authorization ?? '';
  return /^bearer /i.test(header) ? header.slice('bearer '.length) : '';
}
