import { addDays } from '@telecom/contract/calendar';

import { aCompany, aLine, anOffer, anOption, aSim, aUsage } from './records.ts';

export const GB = 1024;

const both = ['prepaidBusiness', 'standard'];
const plan = (name, monthlyFeeCents, dataMb, minutes, eligibleSimTypes = both) =>
  anOffer({ name, monthlyFeeCents, dataMb, roamingDataMb: GB, minutes, sms: 50, eligibleSimTypes });

export const offers = {
  withdrawn: plan('Ritirata', 100, null, null, []),
  small: plan('Piccola', 500, 2 * GB, 100),
  medium: plan('Media', 1000, 10 * GB, 500),
  large: plan('Grande', 2500, 50 * GB, null),
  free: plan('Gratuita', 0, 0, 0, []),
};

export const options = {
  data: anOption({ name: 'Extra 5 GB', feeCents: 300, dataMb: 5 * GB }),
  moreData: anOption({ name: 'Giga illimitati', feeCents: 900, dataMb: null }),
  travel: anOption({ name: 'Viaggi', feeCents: 700, dataMb: 0, roamingDataMb: 5 * GB }),
  filter: anOption({ name: 'Filtro', feeCents: 150, dataMb: 0 }),
};

/** The three full cycles before `NOW` of a line that renews on the 1st, then the open one. */
const CYCLE_STARTS = ['2026-10-01', '2026-11-01', '2026-12-01', '2027-01-01'];

export const thrice = (usage) => [usage, usage, usage];

/**
 * A company with these lines, and its manager. A line's `cycles` are what it used in each: a day's
 * figures with how many `days` had them, or null if billing reported nothing.
 */
export async function givenFleet({ billing, given }, plans) {
  const company = aCompany();
  const feed = {
    companies: [company],
    offers: Object.values(offers),
    options: Object.values(options),
    lines: [],
    lineOptions: [],
    sims: [],
  };
  const usage = [];

  for (const each of plans) {
    const { offer = offers.medium, held = [], cycles = [], starts = CYCLE_STARTS, ...rest } = each;
    const { activatedAt, ...fields } = rest;
    const line = aLine({ companyId: company.id, offerId: offer.id, ...fields });
    feed.lines.push(line);
    if (activatedAt) feed.sims.push(aSim(line, { activatedAt }));
    for (const { id, activeFrom = '2024-05-01', activeUntil } of held) {
      feed.lineOptions.push({ lineId: line.id, optionId: id, activeFrom, activeUntil });
    }
    for (const [index, cycle] of cycles.entries()) {
      const { days = 1, ...figures } = cycle ?? { days: 0 };
      for (let day = 1; day <= days; day++) {
        usage.push(aUsage(line, { date: addDays(starts[index], day), ...figures }));
      }
    }
  }

  for (const [kind, records] of Object.entries(feed)) await billing.publish(kind, records);
  await given.feed('usage', ...usage);
  return { ...(await given.managerOf(company.id)), lines: feed.lines };
}
