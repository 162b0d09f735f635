import { addDays } from '@telecom/contract/calendar';

import { seededRandom } from '../random.ts';
import type { DemoLine } from './fleet.ts';
import { isMobile } from './lines.ts';
import type { DemoPart } from './part.ts';
import { isAbroad } from './usage.ts';

export const demoCharges: DemoPart = {
  onDay: ({ fleet }, day) => ({ charges: fleet.flatMap((line) => chargesOn(line, day)) }),
};

type Category = 'offer' | 'option' | 'roaming' | 'extraUsage' | 'oneOff';

/** A charge is negative, and a credit positive. The category is the one its invoice row gets. */
export function chargesOn(line: DemoLine, date: string) {
  if (line.status !== 'active' || date < line.activatedOn) return [];
  const random = seededRandom('charges', line.id, date);
  const items: [Category, description: string, amountCents: number][] = [];

  if (renewsOn(line, date)) {
    items.push(['offer', `Canone ${line.offer.name}`, -line.offer.monthlyFeeCents]);
    for (const { name, feeCents } of line.options) items.push(['option', name, -feeCents]);
  }
  if (isAbroad(line, date) && random.chance(0.4)) {
    items.push(['roaming', 'Chiamate dall’estero fuori zona UE', -random.int(45, 380)]);
  }
  if (isMobile(line) && line.offer.minutes !== 0 && random.chance(0.08 * line.appetite)) {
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

function renewsOn({ activatedOn }: DemoLine, date: string): boolean {
  const [day, anchorDay] = [date.slice(8), activatedOn.slice(8)];
  return day === anchorDay || (day < anchorDay && addDays(date, 1).endsWith('-01'));
}
