import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { API_BASE } from '@telecom/contract/route';
import { explainBusyPort } from '@telecom/server/setup-error';
import { createProxyServer } from 'http-proxy-3';

interface ProxyOptions {
  host: string;
  port: number;
  api: string;
  pages: string;
}

/** Says now, and not after the demo's long first start, that the proxy will not get its port. */
export async function requireFreePort(host: string, port: number): Promise<void> {
  const server = createServer();
  await listen(server, host, port);
  await once(server.close(), 'close');
}

/** One origin for the API and the bundler. Metro itself would drop the API's WebSockets. */
export async function startProxy({ host, port, api, pages }: ProxyOptions) {
  const proxy = createProxyServer();
  proxy.on('error', (_error, _request, response) => response.destroy());
  const route = ({ url, socket }: IncomingMessage) => ({
    target: url?.startsWith(`${API_BASE}/`) ? api : pages,
    headers: { 'x-forwarded-for': socket.remoteAddress ?? '' },
  });

  const server = createServer((request, response) => proxy.web(request, response, route(request)));
  server.on('upgrade', (request, socket, head) => proxy.ws(request, socket, head, route(request)));
  await listen(server, host, port);

  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}

function listen(server: Server, host: string, port: number) {
  return once(server.listen(port, host), 'listening').catch(explainBusyPort(port, 'PORT'));
}
