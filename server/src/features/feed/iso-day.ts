import { z } from 'zod';

const IN_DIGITS = /^(\d+)[-/.](\d{1,2})[-/.](\d+)(?:[T ]00:00(?::00(?:\.0+)?)?Z?)?$/;
const DAY_FIRST = /^(?<day>\d\d?)[-/. ]*(?<month>[a-z]{3,})[-/., ]*(?<year>\d{4})$/;
const MONTH_FIRST = /^(?<month>[a-z]{3,})[-/. ]+(?<day>\d\d?)[-/., ]+(?<year>\d{4})$/;

const monthNames = Array.from({ length: 12 }, (_, month) =>
  ['it', 'en'].map((language) =>
    new Date(2000, month, 15).toLocaleString(language, { month: 'long' }).toLowerCase(),
  ),
);

const iso = (...parts: string[]) => parts.map((part) => part.padStart(2, '0')).join('-');

/** Respells a date whose day and month cannot be confused. Any other text comes back as it is. */
export function toIsoDay(given: string): string {
  if (z.regexes.date.test(given)) return given;
  return fromDigits(given.trim()) ?? fromMonthName(given.trim().toLowerCase()) ?? given;
}

function fromDigits(given: string) {
  const [, first = '', second = '', third = ''] = IN_DIGITS.exec(given) ?? [];
  if (!first) return undefined;
  if (first.length === 4) return iso(first, second, third);
  if (Number(first) > 12 || Number(first) === Number(second)) return iso(third, second, first);
  return Number(second) > 12 ? iso(third, first, second) : undefined;
}

function fromMonthName(given: string) {
  const { day, month, year } = (DAY_FIRST.exec(given) ?? MONTH_FIRST.exec(given))?.groups ?? {};
  if (!day || !month || !year) return undefined;
  const index = monthNames.findIndex((names) => names.some((name) => name.startsWith(month)));
  return index < 0 ? undefined : iso(year, String(index + 1), day);
}
