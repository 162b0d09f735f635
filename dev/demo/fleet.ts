// The demo's two companies and their lines. All of it is invented.
import { addDays } from '@telecom/contract/calendar';
import type { LineStatus } from '@telecom/contract/features/lines/rules';
import type { Tables } from '@telecom/server/db/tables';

import { seededRandom } from '../random.ts';
import { dayOfMonth, latestIssueDay } from './billing-months.ts';
import { offers, options, type Offer, type Option } from './catalogue.ts';

export const companies = {
  studio: {
    id: 'C-101',
    name: 'Studio Bellandi Architetti S.r.l.',
    vatNumber: '99000110480',
    billingAccount: 'BA-4410-2287',
    offerFamily: 'A',
  },
  logistica: {
    id: 'C-102',
    name: 'Logistica Maestrale S.p.A.',
    vatNumber: '99000220107',
    billingAccount: 'BA-7702-9135',
    offerFamily: 'B',
  },
} satisfies Record<string, Tables['companies']>;

export interface DemoLine {
  id: string;
  companyId: string;
  number: string;
  status: LineStatus;
  offer: Offer;
  options: Option[];
  creditCents: number | null;
  activatedOn: string;
  /** Roughly the share of its allowances that the line uses in a cycle. */
  appetite: number;
  /** The share of weeks with a trip abroad. */
  travels: number;
  /** The first day without service, of a line that ceased within the demo's history. */
  ceasedOn?: string;
  /** Nobody has used the line from this day on. */
  forgottenOn?: string;
  /** The first and last day of a stay outside the EU. */
  posting?: [from: string, to: string];
  /** Its appetite extends to what its options add. */
  usesOptions?: boolean;
}

export function isMobile(line: DemoLine): boolean {
  return line.offer.eligibleSimTypes.length > 0;
}

export function isInService({ status, activatedOn, ceasedOn }: DemoLine, day: string): boolean {
  return day >= activatedOn && (ceasedOn ? day < ceasedOn : status === 'active');
}

/** The lines as they are on the day the demo first starts. */
export function demoFleet(firstDay: string): DemoLine[] {
  return [
    ...studioLines(firstDay),
    ...logisticaLines(firstDay).map((line, index) => ({
      ...line,
      ...storyOf(line, index, firstDay),
    })),
  ];
}

/** A day two years back, such that `firstDay` is about this far into a cycle. */
function activation(firstDay: string, daysIntoCycle: number): string {
  return addDays(firstDay, -730 - daysIntoCycle);
}

function studioLines(firstDay: string): DemoLine[] {
  const lines: (Pick<DemoLine, 'number' | 'offer'> & Partial<DemoLine>)[] = [
    {
      number: '3481000001',
      offer: offers.ricarica20,
      creditCents: 1840,
      options: [options.safeBrowsing],
      travels: 0.4,
    },
    { number: '3481000002', offer: offers.azienda40, options: [options.travel], travels: 0.3 },
    { number: '3481000003', offer: offers.ricarica5, creditCents: 300, appetite: 1.15 },
    { number: '3481000004', offer: offers.ricarica80, creditCents: 2500, appetite: 0.15 },
    { number: '3481000005', offer: offers.dati30, appetite: 0.4 },
    { number: '3481000006', offer: offers.azienda10, status: 'suspended' },
    { number: '0551000001', offer: offers.fibra },
  ];
  return lines.map((line, index) => ({
    id: `L-${101 + index}`,
    companyId: companies.studio.id,
    status: 'active',
    options: [],
    creditCents: null,
    activatedOn: activation(firstDay, 18),
    appetite: 0.8,
    travels: 0,
    ...line,
  }));
}

const FIXED_LINES = 12;
const AREA_CODES = ['010', '011', '051', '081'];
const mobileOffers = [
  ...Array<Offer>(5).fill(offers.azienda10),
  ...Array<Offer>(4).fill(offers.azienda40),
  offers.aziendaTop,
  offers.dati30,
  offers.ricarica20,
  offers.ricarica80,
];
/** None of them has a device, whose instalments would be older than the line. */
const NEWCOMERS = new Set([377, 378, 379, 382]);
const unusualStatuses: Record<number, LineStatus> = {
  17: 'suspended',
  41: 'ceased',
  58: 'pendingActivation',
};

function logisticaLines(firstDay: string): DemoLine[] {
  return Array.from({ length: 400 }, (_, index) => {
    const random = seededRandom('logistica', index);
    const isFixed = index >= 400 - FIXED_LINES;
    const mobileOffer = index === 0 ? offers.azienda40 : random.pick(mobileOffers);
    const offer = isFixed ? offers.fibra : mobileOffer;
    const mayHaveOptions = offer.dataMb !== null;
    return {
      id: `L-${1001 + index}`,
      companyId: companies.logistica.id,
      number: `${isFixed ? random.pick(AREA_CODES) : '335'}${2000001 + index}`,
      status: unusualStatuses[index % 70] ?? 'active',
      offer,
      options: Object.values(options).filter(() => mayHaveOptions && random.chance(0.07)),
      creditCents: offer.eligibleSimTypes.includes('prepaidBusiness')
        ? random.int(200, 4500)
        : null,
      activatedOn: activation(firstDay, index === 0 ? 12 : random.int(0, 600)),
      appetite: random.between(0.3, 0.95),
      travels: !isFixed && random.chance(0.15) ? random.between(0.1, 0.5) : 0,
    };
  });
}

/**
 * What the large company's manager has to find. In the month of the latest invoice, some drivers
 * spent two weeks on a contract in Switzerland, and a few people joined and left. Some SIMs have
 * lain in a drawer for months, and some plans are too big.
 */
function storyOf(line: DemoLine, index: number, firstDay: string): Partial<DemoLine> {
  const billed = (date: string) => dayOfMonth(latestIssueDay(firstDay), -1, date);
  const isOnInvoice = line.offer.eligibleSimTypes.includes('standard');

  if (line.status === 'ceased' && index < 200) return { ceasedOn: billed('01') };
  if (line.status !== 'active' || index === 0) return {};
  if (isOnInvoice && index % 25 === 6) return { posting: [billed('06'), billed('19')] };
  if (isOnInvoice && index % 36 === 23) return { forgottenOn: addDays(firstDay, -130 - index) };
  if (NEWCOMERS.has(index)) return { activatedOn: billed('09') };
  if (line.offer === offers.ricarica80 && index % 5 === 0) return { appetite: 0.12 };
  return line.options.length > 0 && index % 5 !== 0 ? { usesOptions: true, appetite: 0.92 } : {};
}
