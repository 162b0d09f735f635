// A large spreadsheet takes seconds of CPU, which on the event loop would hold up every request.
import { Piscina } from 'piscina';

import { Refusal } from '../http/refusal.ts';

/** Each holds its whole file in memory. */
const MOST_WAITING = 20;

const threads = new Piscina({
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 10_000,
  // When cores are short, requests go first.
  niceIncrement: 10,
  // The libraries zip in the background, which a thread that blocks between tasks would stall.
  atomics: 'disabled',
  resourceLimits: { maxOldGenerationSizeMb: 1536 },
});

/** Calls the default export of the module at `url` on another thread. */
export async function runOnThread<Task extends (input: never) => unknown>(
  url: string,
  input: Parameters<Task>[0],
): Promise<Awaited<ReturnType<Task>>> {
  if (threads.queueSize >= MOST_WAITING) throw new Refusal('unavailable');
  return threads.run(input, { filename: url });
}
