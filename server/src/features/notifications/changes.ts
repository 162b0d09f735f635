// Tells open apps what to read again. A manager hears once for a whole batch, whatever its size.
import type { Subject } from '@telecom/contract/features/notifications/rules';
import { sql, type RawBuilder } from 'kysely';

import type { Db } from '../../db/database.ts';
import type { Caller } from '../../http/handler.ts';
import { announce } from '../../live/hub.ts';

const userTopic = (subject: Subject, userId: string) => `${subject} of user ${userId}`;
const companyTopic = (subject: Subject, companyId: string) => `${subject} of company ${companyId}`;

export function changeTopic(subject: Subject, { role, userId, companyId }: Caller): string {
  return role === 'manager' ? companyTopic(subject, companyId) : userTopic(subject, userId);
}

/** To the managers of the companies that `companyIds` selects. */
export async function announceToManagers(
  db: Db,
  subject: Subject,
  companyIds: RawBuilder<unknown>,
) {
  const { rows } = await sql<{ companyId: string }>`
    select distinct company_id from users where role = 'manager' and company_id in (${companyIds})
  `.execute(db);
  await announce(
    db,
    rows.map(({ companyId }) => companyTopic(subject, companyId)),
  );
}

/** To the employees who have a line that `lineIds` selects. */
export async function announceToHolders(db: Db, subject: Subject, lineIds: RawBuilder<unknown>) {
  const { rows } = await sql<{ id: string }>`
    select user_id as id from sim_links where line_id in (${lineIds})
  `.execute(db);
  await announce(
    db,
    rows.map(({ id }) => userTopic(subject, id)),
  );
}

/** To all who can see a line that `lineIds` selects. */
export async function announceLines(db: Db, subject: Subject, lineIds: RawBuilder<unknown>) {
  await announceToHolders(db, subject, lineIds);
  await announceToManagers(db, subject, sql`select company_id from lines where id in (${lineIds})`);
}

export function announceLine(db: Db, lineId: string): Promise<void> {
  return announceLines(db, 'lines', sql`${lineId}`);
}
