// The demo's phones and routers, and what billing charges for them. The makes are invented.
import { seededRandom } from '../random.ts';
import { companies, isMobile, type DemoLine } from './fleet.ts';
import type { Demo } from './part.ts';

const models = [
  { model: 'Vela 12 128 GB', instalmentCents: 1400 },
  { model: 'Vela 12 Pro 256 GB', instalmentCents: 2600 },
  { model: 'Scirocco A5 5G', instalmentCents: 700 },
  { model: 'Granito X Rugged', instalmentCents: 1100 },
  { model: 'Tavola 11 LTE', instalmentCents: 1200 },
] as const;

interface Purchase {
  model: string;
  instalmentCents: number;
  /** 0 for a device that was paid at once. */
  instalments: number;
  /** Counted from the month in which the demo first starts. */
  monthsAgo: number;
  isLate?: boolean;
}

/** One in each state, by the line that it is used with. */
const studioPurchases: [lineId: string | null, Purchase][] = [
  ['L-101', { ...models[0], instalments: 0, monthsAgo: 15 }],
  ['L-102', { ...models[1], instalments: 24, monthsAgo: 9 }],
  ['L-104', { ...models[2], instalments: 12, monthsAgo: 20 }],
  ['L-105', { ...models[4], instalments: 30, monthsAgo: 16, isLate: true }],
  [null, { ...models[3], instalments: 0, monthsAgo: 14 }],
];

function purchaseFor({ id }: DemoLine): Purchase | undefined {
  const random = seededRandom('purchase', id);
  if (!random.chance(0.3)) return undefined;
  return {
    ...random.pick(models),
    instalments: random.pick([0, 12, 24, 24, 30, 36]),
    monthsAgo: random.int(3, 23),
    isLate: random.chance(0.04),
  };
}

function demoDevices({ fleet }: Demo) {
  const studio = studioPurchases.map(([lineId, purchase]) => ({
    companyId: companies.studio.id,
    lineId,
    ...purchase,
  }));
  const logistica = fleet
    .filter((line) => line.companyId === companies.logistica.id)
    .filter((line) => line.status === 'active' && isMobile(line))
    .flatMap((line) => {
      const purchase = purchaseFor(line);
      return purchase ? [{ companyId: line.companyId, lineId: line.id, ...purchase }] : [];
    });
  return [...studio, ...logistica];
}

/** Instalments fall on the first of each month, from the month after the purchase. */
function instalmentsDueBy({ firstDay }: Demo, { monthsAgo }: Purchase, day: string): number {
  const monthOf = (date: string) => 12 * Number(date.slice(0, 4)) + Number(date.slice(5, 7));
  return monthOf(day) - monthOf(firstDay) + monthsAgo;
}

/** The instalments that billing charges on this day. Amounts are positive, and net of VAT. */
export function instalmentsOn(demo: Demo, day: string) {
  if (!day.endsWith('-01')) return [];
  return demoDevices(demo).flatMap((device) => {
    const { companyId, lineId, model, instalments, instalmentCents: amountCents } = device;
    const ordinal = instalmentsDueBy(demo, device, day);
    if (lineId === null || ordinal < 1 || ordinal > instalments) return [];
    const description = `${model}, rata ${ordinal} di ${instalments}`;
    return [{ companyId, lineId, description, amountCents }];
  });
}

/** Each device's feed record, as it stands on this day. */
export function deviceRecordsOn(demo: Demo, day: string) {
  return demoDevices(demo).map((device, index) => {
    const { companyId, lineId, model, instalments } = device;
    const due = Math.max(1, instalmentsDueBy(demo, device, day));
    const instalmentsPaid = Math.min(instalments, device.isLate ? due - 1 : due);
    const whileOwing = device.isLate ? 'late' : 'regular';
    return {
      id: `D-${1001 + index}`,
      companyId,
      lineId,
      model,
      imei: `99${seededRandom('imei', index).digits(13)}`,
      payMode: instalments === 0 ? 'oneOff' : 'instalments',
      instalmentsTotal: instalments,
      instalmentsPaid,
      payStatus: instalmentsPaid === instalments ? 'completed' : whileOwing,
    };
  });
}
