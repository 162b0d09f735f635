import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { SetupError } from '@telecom/server/setup-error';
import getPort from 'get-port';

const expo = fileURLToPath(import.meta.resolve('expo/bin/cli'));

/** Starts Expo's development server, and waits until it answers. Phones reach it at `origin`. */
export async function startBundler(origin: string) {
  const port = await getPort({ port: 8081 });
  const child = spawn(process.execPath, [expo, 'start', '--localhost', '--port', String(port)], {
    cwd: join(import.meta.dirname, '../app'),
    env: {
      EXPO_PUBLIC_API_URL: origin,
      EXPO_PACKAGER_PROXY_URL: origin,
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...process.env,
      // It would turn hot reload off.
      CI: undefined,
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exited = once(child, 'exit');
  process.once('exit', () => child.kill());

  const url = `http://localhost:${port}`;
  const answers = () =>
    fetch(`${url}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await answers())) {
    if (child.exitCode !== null)
      throw new SetupError("The app's bundler stopped: see its message above.");
    await setTimeout(200);
  }

  return {
    url,
    close: async () => {
      child.kill();
      await exited;
    },
  };
}
