import { addDays } from '@telecom/contract/calendar';

import { seededRandom } from '../random.ts';
import { isInService, isMobile, type DemoLine } from './fleet.ts';
import type { DemoPart } from './part.ts';

/** Each weekday's use against the average day, from Sunday. */
const weekdayWeights = [0.25, 1.25, 1.3, 1.3, 1.3, 1.2, 0.4];

export const demoUsage: DemoPart = {
  onDay: ({ fleet }, day) => ({
    usage: fleet.filter((line) => isInService(line, day)).map((line) => usageOn(line, day)),
  }),
};

export function usageOn(line: DemoLine, date: string) {
  const random = seededRandom('usage', line.id, date);
  const weight = isForgotten(line, date) ? 0 : (weekdayWeights[new Date(date).getUTCDay()] ?? 1);
  const shareOf = (monthly: number) =>
    Math.round((monthly / 30) * line.appetite * weight * random.between(0.45, 1.55));

  const { dataMb, minutes, sms } = line.offer;
  const extra = (allowance: 'dataMb' | 'minutes') =>
    line.usesOptions ? line.options.reduce((sum, option) => sum + (option[allowance] ?? 0), 0) : 0;
  return {
    line: line.number,
    date,
    roaming: isAbroad(line, date),
    dataMb: shareOf((dataMb ?? (isMobile(line) ? 70_000 : 600_000)) + extra('dataMb')),
    minutes: shareOf(0.7 * (minutes ?? 1400) + extra('minutes')),
    sms: shareOf(0.3 * (sms ?? 100)),
  };
}

export function isForgotten({ forgottenOn }: DemoLine, date: string): boolean {
  return forgottenOn !== undefined && date >= forgottenOn;
}

export function isPosted({ posting }: DemoLine, date: string): boolean {
  return posting !== undefined && date >= posting[0] && date <= posting[1];
}

/** A trip starts on a Tuesday and lasts two to four days. */
export function isAbroad(line: DemoLine, date: string): boolean {
  if (isPosted(line, date)) return true;
  if (isForgotten(line, date)) return false;

  const weekday = new Date(date).getUTCDay();
  if (line.travels === 0 || weekday < 2) return false;
  const week = seededRandom('trip', line.id, addDays(date, -weekday));
  return week.chance(line.travels) && weekday <= week.int(3, 5);
}
