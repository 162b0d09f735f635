export const roles = ['employee', 'manager'] as const;
export type Role = (typeof roles)[number];

/** Who may call: anyone, the operator's own systems, or signed-in users with one of these roles. */
export type Access = 'public' | 'internal' | readonly Role[];

export const customers = ['employee', 'manager'] as const;

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to `API_BASE`, with parameters in braces: `/lines/{lineId}`. */
  path: `/${string}`;
  access: Access;
}

export type Routes = Record<string, Route>;

export const API_BASE = '/api';

export function fillPath(path: string, valueOf: (parameter: string) => string): string {
  return path.replace(/\{(\w+)\}/g, (_, parameter: string) => valueOf(parameter));
}
