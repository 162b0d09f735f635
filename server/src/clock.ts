import { dayInRome } from '@telecom/contract/calendar';

/** The only source of the time for business rules. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export function todayInRome(clock: Clock): string {
  return dayInRome(clock.now());
}

export function fromNow(clock: Clock, ms: number): Date {
  return new Date(clock.now().getTime() + ms);
}
