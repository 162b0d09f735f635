import { sql } from 'kysely';

import type { Tx } from '../../db/database.ts';

/** Brings logins into step with the lines being loaded, in the load's own transaction. */
export async function followStagedLines(tx: Tx): Promise<void> {
  // The holder's login itself stays, though nobody can reach it, in case billing corrects itself.
  await sql`
    delete from sessions
    using staged, sim_links, users
    where sim_links.line_id = staged.id and sim_links.is_primary
      and users.id = sim_links.user_id and sessions.user_id = users.id
      and (staged.status = 'ceased' or staged.company_id <> users.company_id)
  `.execute(tx);

  // A link ends when the line at either end ceases or leaves the company: first the linked line…
  await sql`
    delete from sim_links as link
    using staged, users
    where link.line_id = staged.id and not link.is_primary and users.id = link.user_id
      and (staged.status = 'ceased' or staged.company_id <> users.company_id)
  `.execute(tx);

  // …then the linker's own.
  await sql`
    delete from sim_links as link
    using staged, sim_links as own, users
    where own.line_id = staged.id and own.is_primary and users.id = own.user_id
      and link.user_id = users.id and not link.is_primary
      and (staged.status = 'ceased' or staged.company_id <> users.company_id)
  `.execute(tx);

  await sql`
    update users set company_id = lines.company_id
    from staged
    join lines using (id)
    join sim_links on sim_links.line_id = lines.id and sim_links.is_primary
    where users.id = sim_links.user_id and users.company_id <> lines.company_id
  `.execute(tx);
}
