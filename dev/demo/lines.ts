import { newSim } from '../stand-ins/new-sim.ts';
import { offers, options } from './catalogue.ts';
import { companies, isMobile, type DemoLine } from './fleet.ts';
import type { DemoPart } from './part.ts';

export const demoLines: DemoPart = {
  atStart: ({ fleet }) => ({
    companies: Object.values(companies),
    offers: Object.values(offers),
    options: Object.values(options),
    lines: fleet.map(lineRecord),
    lineOptions: fleet.flatMap((line) =>
      line.options.map(({ id }) => ({
        lineId: line.id,
        optionId: id,
        activeFrom: line.activatedOn,
      })),
    ),
    sims: fleet.filter(isMobile).map(simRecord),
  }),
};

function lineRecord(line: DemoLine) {
  const { id, companyId, number, status, offer, creditCents, activatedOn } = line;
  return {
    id,
    companyId,
    kind: isMobile(line) ? 'mobile' : 'fixed',
    number,
    simType: offer.eligibleSimTypes[0],
    status,
    offerId: offer.id,
    creditCents,
    cycleStart: activatedOn,
  };
}

function simRecord({ id, activatedOn }: DemoLine) {
  return { lineId: id, ...newSim(id), activatedAt: activatedOn };
}
