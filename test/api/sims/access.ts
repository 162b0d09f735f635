import { aSim } from '../../support/records.ts';

export async function createOwnedIds({ given }, { employee: { line } }) {
  await given.feed('sims', aSim(line));
  const linker = await given.employee({ companyId: line.companyId });
  await given.link(linker, line);
  return { linkerId: linker.user.id };
}
