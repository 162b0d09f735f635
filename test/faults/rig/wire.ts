import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import getPort, { portNumbers } from 'get-port';

const host = '127.0.0.1';

/**
 * A TCP relay to `targetUrl` that can be broken. For each connection, `tap` gives the two functions
 * through which its bytes pass.
 */
export async function openWire(targetUrl, tap) {
  const target = new URL(targetUrl);
  const clients = new Set();
  let silence;

  async function relay(from, to, pass) {
    try {
      for await (const bytes of from) {
        await silence?.promise;
        to.write(await pass(bytes));
      }
    } catch {
      // A broken connection ends like any other.
    }
    await silence?.promise;
    to.destroySoon();
  }

  const listener = createServer({ noDelay: true }, (client) => {
    const server = connect({ host: target.hostname, port: target.port || 5432, noDelay: true });
    for (const socket of [client, server]) socket.on('error', () => {});
    clients.add(client.on('close', () => clients.delete(client)));
    const { sent, answered } = tap();
    void relay(client, server, sent);
    void relay(server, client, answered);
  });
  // Below the ports that the system hands out, so that nothing takes it while it refuses.
  const port = await getPort({ host, port: portNumbers(randomInt(20_000, 30_000), 32_000) });
  const listen = () => once(listener.listen(port, host), 'listening');
  await listen();

  const cut = () => clients.forEach((client) => client.resetAndDestroy());
  function refuse() {
    listener.close();
    cut();
  }

  return {
    url: Object.assign(new URL(targetUrl), { hostname: host, port }).href,
    cut,
    refuse,
    close: refuse,
    silence: () => void (silence = Promise.withResolvers()),
    async mend() {
      silence?.resolve();
      if (!listener.listening) await listen();
    },
  };
}
