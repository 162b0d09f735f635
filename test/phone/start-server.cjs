const { fork } = require('node:child_process');
const events = require('node:events');

const { afterAll } = require('@jest/globals');

/** Each platform has a server, in a process of its own since Jest would compile it for a phone. */
module.exports = async function startServer() {
  const server = fork('test/phone/server.ts');
  const exited = events.once(server, 'exit');
  afterAll(() => {
    server.disconnect();
    return exited;
  });

  const [scene] = await Promise.race([events.once(server, 'message'), exited]);
  if (!scene?.url) throw new Error('The server stopped: see its message above.');
  process.env.EXPO_PUBLIC_API_URL = scene.url;
  globalThis.scene = scene;
};
