// The indexes of FAQs, places and map shapes are built on first use. That takes up to a second,
// which on the event loop would hold up every request.
import { Piscina } from 'piscina';

let thread: Piscina | undefined;

type Functions<Module> = Record<keyof Module, (input: never) => unknown>;

/** Gives a way to call the exports of the module at `url`, on one thread that keeps its state. */
export function onIndexThread<Module extends Functions<Module>>(url: URL) {
  return <Name extends keyof Module & string>(
    name: Name,
    input: Parameters<Module[Name]>[0],
  ): Promise<ReturnType<Module[Name]>> => {
    thread ??= new Piscina({ minThreads: 1, maxThreads: 1 });
    return thread.run(input, { filename: url.href, name });
  };
}
