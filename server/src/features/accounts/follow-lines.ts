import { sql } from 'kysely';

import type { Tx } from '../../db/database.ts';

// As stored, not as staged: a replay may bring a line's old records along with its latest.
const loaded = sql`(select * from lines where id in (select id from staged)) as line`;
const hasLeft = sql`(line.status = 'ceased' or line.company_id <> users.company_id)`;

/** Brings logins into step with the lines just loaded, in the load's own transaction. */
export async function followStagedLines(tx: Tx, now: Date): Promise<void> {
  // The holder's login stays for a while, out of reach, in case billing corrects itself.
  await sql`
    delete from sessions
    using ${loaded}, sim_links, users
    where sim_links.line_id = line.id and sim_links.is_primary
      and users.id = sim_links.user_id and sessions.user_id = users.id
      and ${hasLeft}
  `.execute(tx);

  // A link ends when the line at either end ceases or leaves the company: first the linked line…
  await sql`
    delete from sim_links as link
    using ${loaded}, users
    where link.line_id = line.id and not link.is_primary and users.id = link.user_id
      and ${hasLeft}
  `.execute(tx);

  // …then the linker's own.
  await sql`
    delete from sim_links as link
    using ${loaded}, sim_links as own, users
    where own.line_id = line.id and own.is_primary and users.id = own.user_id
      and link.user_id = users.id and not link.is_primary
      and ${hasLeft}
  `.execute(tx);

  await sql`
    update users
    set company_id = line.company_id,
      line_ceased_at = case when line.status = 'ceased' then coalesce(line_ceased_at, ${now}) end
    from ${loaded}
    join sim_links on sim_links.line_id = line.id and sim_links.is_primary
    where users.id = sim_links.user_id and (${hasLeft} or line_ceased_at is not null)
  `.execute(tx);
}
