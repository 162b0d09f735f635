import { TIME_ZONE } from '@telecom/contract/calendar';
import { sql, type Expression } from 'kysely';

/** The first instant of a day in Rome. Without a day, the beginning of time. */
export function startOfDay(day: Expression<string | null> | string | null) {
  return sql<Date>`coalesce(${day}::date::timestamp at time zone ${TIME_ZONE}, '-infinity')`;
}
