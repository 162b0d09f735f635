import { addDays } from '@telecom/contract/calendar';
import type { InvoiceCategory } from '@telecom/contract/features/invoices/rules';
import { MB_PER_GB } from '@telecom/contract/quantity';

import { seededRandom } from '../random.ts';
import { isInService, isMobile, type DemoLine } from './fleet.ts';
import type { DemoPart } from './part.ts';
import { isAbroad, isForgotten, isPosted, usageOn } from './usage.ts';

export const demoCharges: DemoPart = {
  onDay: ({ fleet }, day) => ({ charges: fleet.flatMap((line) => chargesOn(line, day)) }),
};

/** A charge is negative, and a credit positive. The category is the one its invoice row gets. */
export function chargesOn(line: DemoLine, date: string) {
  if (!isInService(line, date)) return [];
  const random = seededRandom('charges', line.id, date);
  const items: [InvoiceCategory, description: string, amountCents: number][] = [];

  if (renewsOn(line, date)) {
    items.push(['offer', `Canone ${line.offer.name}`, -line.offer.monthlyFeeCents]);
    for (const { name, feeCents } of line.options) items.push(['option', name, -feeCents]);
  }
  if (isPosted(line, date)) {
    items.push(['roaming', 'Traffico in Svizzera', -costInSwitzerland(usageOn(line, date))]);
  } else if (isAbroad(line, date) && random.chance(0.4)) {
    items.push(['roaming', 'Chiamate dall’estero fuori zona UE', -random.int(45, 380)]);
  }
  const makesCalls = isMobile(line) && line.offer.minutes !== 0 && !isForgotten(line, date);
  if (makesCalls && random.chance(0.08 * line.appetite)) {
    const description = random.pick(['Chiamate internazionali', 'Numeri a tariffa speciale']);
    items.push(['extraUsage', description, -random.int(20, 240)]);
  }
  if (random.chance(0.01))
    items.push(['oneOff', 'Rimborso per disservizio', 50 * random.int(2, 8)]);

  return items.map(([category, description, amountCents], index) => ({
    id: `A-${line.id}-${date}-${index}`,
    lineId: line.id,
    date,
    category,
    description,
    amountCents,
  }));
}

/** At the prices of its zone in `roaming-zones.csv`. */
function costInSwitzerland({ dataMb, minutes, sms }: ReturnType<typeof usageOn>): number {
  return Math.round((1000 * dataMb) / MB_PER_GB) + 50 * minutes + 20 * sms;
}

function renewsOn({ activatedOn }: DemoLine, date: string): boolean {
  const [day, anchorDay] = [date.slice(8), activatedOn.slice(8)];
  return day === anchorDay || (day < anchorDay && addDays(date, 1).endsWith('-01'));
}
