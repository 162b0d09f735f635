import { importers } from '@telecom/server/features/importers';

/** Imports a planning file in this process, and gives what the command would report. */
export async function importText(world, kind, text) {
  let result;
  const file = { path: kind, bytes: [Buffer.from(text)] };
  await importers.get(kind)(world.context, file, (step) => (result = step));
  return result;
}
