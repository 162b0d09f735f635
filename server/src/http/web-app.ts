import fastifyStatic from '@fastify/static';
import { API_BASE } from '@telecom/contract/route';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    wildcard: false,
    globIgnore: ['**/*.br', '**/*.gz'],
    cacheControl: false,
    setHeaders(reply, path) {
      const forever = 'public, max-age=31536000, immutable';
      reply.header('cache-control', CONTENT_HASH.test(path) ? forever : 'no-cache');
    },
  });
}

/** Every screen has a URL, which the app's one page answers. */
export function isScreenAddress({ method, url, headers }: FastifyRequest): boolean {
  const isFile = /\.\w+$/.test(url) && !headers.accept?.includes('text/html');
  return method === 'GET' && !url.startsWith(`${API_BASE}/`) && !isFile;
}
