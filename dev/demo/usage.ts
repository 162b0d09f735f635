import { addDays } from '@telecom/contract/calendar';

import { seededRandom } from '../random.ts';
import type { DemoLine } from './fleet.ts';
import { isMobile } from './lines.ts';
import type { DemoPart } from './part.ts';

/** Each weekday's use against the average day, from Sunday. */
const weekdayWeights = [0.25, 1.25, 1.3, 1.3, 1.3, 1.2, 0.4];

export const demoUsage: DemoPart = {
  onDay: ({ fleet }, day) => ({
    usage: fleet.filter(({ status }) => status === 'active').map((line) => usageOn(line, day)),
  }),
};

function usageOn(line: DemoLine, date: string) {
  const random = seededRandom('usage', line.id, date);
  const weight = weekdayWeights[new Date(date).getUTCDay()] ?? 1;
  const shareOf = (monthly: number) =>
    Math.round((monthly / 30) * line.appetite * weight * random.between(0.45, 1.55));

  const { dataMb, minutes, sms } = line.offer;
  return {
    line: line.number,
    date,
    roaming: isAbroad(line, date),
    dataMb: shareOf(dataMb ?? (isMobile(line) ? 70_000 : 600_000)),
    minutes: shareOf(0.7 * (minutes ?? 1400)),
    sms: shareOf(0.3 * (sms ?? 100)),
  };
}

/** A trip starts on a Tuesday and lasts two to four days. */
export function isAbroad(line: DemoLine, date: string): boolean {
  const weekday = new Date(date).getUTCDay();
  const week = seededRandom('trip', line.id, addDays(date, -weekday));
  return week.chance(line.travels) && weekday >= 2 && weekday <= week.int(3, 5);
}
