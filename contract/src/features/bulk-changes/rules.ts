import { addDays } from '../../calendar.ts';
import { orderStatuses } from '../orders/rules.ts';

/** Lines that are picked, or left out, one by one. A filter selects any number. */
export const MOST_PICKED_LINES = 800;

export const lineOutcomes = [...orderStatuses, 'skipped'] as const;
export type LineOutcome = (typeof lineOutcomes)[number];

const LONGEST_PASS_DAYS = 366;

export function isValidLastDay(day: string, today: string): boolean {
  return day >= today && day <= addDays(today, LONGEST_PASS_DAYS);
}

/** Reads a day as Italians write it, `5/3/2027` or `05.03.2027`. Null if there is no such day. */
export function readTypedDay(typed: string): string | null {
  const parts = /^(\d\d?)[/. -](\d\d?)[/. -](\d{4})$/.exec(typed.trim())?.slice(1) ?? [];
  const day = parts
    .map((part) => part.padStart(2, '0'))
    .reverse()
    .join('-');
  return !Number.isNaN(Date.parse(day)) && addDays(day, 0) === day ? day : null;
}
