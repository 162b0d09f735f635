// How long rows are kept. Daily usage has a setting of its own, and goes by whole cycles.
import { DAY_MS } from '@telecom/contract/calendar';
import { sql, type RawBuilder } from 'kysely';

import { fromNow, type Clock } from '../../clock.ts';
import type { Tables } from '../../db/tables.ts';
import { stillHoldsOn } from '../notifications/company-conditions.ts';

export interface Period {
  days: number;
  /** The indexed column that the days are counted from. */
  after: string;
  /** Rows that stay longer. */
  unless?: (today: string) => RawBuilder<unknown>;
}

const YEAR = 365;

const awaitsAnAgent = () => sql`
  exists (select from chat_threads where id = thread_id and waiting_since is not null)
`;

export const periods = {
  codes: { days: 0, after: 'expiresAt' },
  sessions: { days: 0, after: 'expiresAt' },
  // They are fetched from billing again when they are next wanted.
  invoiceFiles: { days: 30, after: 'fetchedAt' },
  users: { days: 90, after: 'lineCeasedAt' },
  rejectedRecords: { days: 90, after: 'rejectedAt' },
  // The row is what keeps its alert from being raised again.
  notifications: { days: YEAR, after: 'createdAt', unless: stillHoldsOn },
  chatMessages: { days: YEAR, after: 'sentAt', unless: awaitsAnAgent },
  invoiceSends: { days: 2 * YEAR, after: 'requestedAt' },
  activity: { days: 2 * YEAR, after: 'createdAt' },
} satisfies { [Table in keyof Tables]?: Period & { after: keyof Tables[Table] } };

export function keptSince(table: keyof typeof periods, clock: Clock): Date {
  return fromNow(clock, -periods[table].days * DAY_MS);
}
