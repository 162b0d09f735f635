/** Calls the API over HTTP. Paths are spelled out, so a renamed route fails its tests. */
export function createClient(origin, token) {
  async function request(method, path, body, headers) {
    const response = await fetch(`${origin}/api${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body instanceof Uint8Array ? body : JSON.stringify(body),
    });
    return {
      status: response.status,
      headers: response.headers,
      body: await readBody(response),
    };
  }

  return {
    request,
    get: (path, headers) => request('GET', path, undefined, headers),
    post: (path, body, headers) => request('POST', path, body, headers),
    /** The body of a GET that must succeed. */
    read: async (path, headers) => bodyOf(await request('GET', path, undefined, headers)),
  };
}

async function readBody(response) {
  const type = response.headers.get('content-type') ?? '';
  if (type.includes('json')) return response.json();
  if (type.includes('event-stream')) return response.body.cancel().then(() => ({}));
  return Buffer.from(await response.arrayBuffer());
}

export function bodyOf({ status, body }) {
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** For `toMatchObject`. */
export const refusal = (status, code) => ({ status, body: { code } });
