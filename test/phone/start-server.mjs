import { fork } from 'node:child_process';
import { once } from 'node:events';

/** The server runs in a process of its own, since Jest would compile it for a phone. */
export default async function startServer() {
  globalThis.server = fork('test/phone/server.ts');
  const [url] = await once(globalThis.server, 'message');
  process.env.EXPO_PUBLIC_API_URL = url;
}
