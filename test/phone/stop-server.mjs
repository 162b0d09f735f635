import { once } from 'node:events';

export default async function stopServer() {
  globalThis.server.kill();
  await once(globalThis.server, 'exit');
}
