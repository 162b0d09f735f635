export const TIME_ZONE = 'Europe/Rome';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

const romeCalendar = new Intl.DateTimeFormat('en-GB', {
  timeZone: TIME_ZONE,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/** The day in Rome at that instant. Days are `YYYY-MM-DD` strings, which compare in order. */
export function dayInRome(instant: Date): string {
  return romeCalendar.format(instant).split('/').reverse().join('-');
}

export function addDays(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}
