import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

const { NODE_COMPILE_CACHE } = process.env;

/** Starts one of the rig's programs, and waits for the addresses that it reports once it is ready. */
export async function startChild(program, setup) {
  const child = fork(join(import.meta.dirname, program), [JSON.stringify(setup)], {
    execArgv: ['--expose-gc'],
    env: { NODE_COMPILE_CACHE },
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const ended = once(child, 'exit');
  const [addresses] = await Promise.race([
    once(child, 'message'),
    ended.then(() => Promise.reject(new Error(`${program} did not start.`))),
  ]);

  return {
    ...addresses,
    output: child.stdout,
    ended,
    kill() {
      child.kill('SIGKILL');
      return ended;
    },
  };
}
