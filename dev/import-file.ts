import type { LoadContext } from '@telecom/server/features/feed/kind';
import { importers } from '@telecom/server/features/importers';

/** Does in this process what `npm run import` does, for a file that must load whole. */
export async function importWhole(
  context: LoadContext,
  kind: string,
  bytes: AsyncIterable<Uint8Array>,
): Promise<void> {
  await importers.get(kind)!(context, { path: kind, bytes }, ({ rejections: [first] }) => {
    if (first) throw new Error(`${kind}, line ${first.position}: ${first.reason}`);
  });
}
