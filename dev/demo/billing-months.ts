export const ISSUE_DAY = '05';

export function latestIssueDay(today: string): string {
  return dayOfMonth(today, today.slice(8) >= ISSUE_DAY ? 0 : -1);
}

/** A day of the month that lies so many months after the month of `day`. */
export function dayOfMonth(day: string, months: number, date = ISSUE_DAY): string {
  const month = new Date(day.slice(0, 7));
  month.setUTCMonth(month.getUTCMonth() + months);
  return month.toISOString().slice(0, 8) + date;
}
