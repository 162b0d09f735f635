// Calls between the rig's processes, over loopback HTTP. A method is named by its path: `sms.send`.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { deserialize, serialize } from 'node:v8';

export async function answerCalls(answer) {
  const server = createServer({ keepAliveTimeout: 0 }, async (request, response) => {
    try {
      const args = deserialize(await buffer(request));
      const result = await answer(request.url.slice(1), args);
      response.end(serialize({ result }));
    } catch (error) {
      response.end(serialize({ error }));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}

export const serveMethodsOf = (root) =>
  answerCalls((name, args) => name.split('.').reduce((parent, key) => parent[key], root)(...args));

export async function callAt(url, name, ...args) {
  const response = await fetch(`${url}/${name}`, { method: 'POST', body: serialize(args) });
  const { result, error } = deserialize(await response.bytes());
  if (error) throw error;
  return result;
}
