import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { readAllPages } from '../../support/pages.ts';
import { GB, givenFleet, offers, options, thrice } from '../../support/savings.ts';

const world = await worldForFile();

const { small, medium, large, free } = offers;
const { data, moreData, travel, filter } = options;
const idle = thrice({});
const light = thrice({ dataMb: GB });
const fitting = thrice({ dataMb: 9 * GB });

/** What was found on each line, as kinds and cents a month. */
async function findOn(plans) {
  const manager = await givenFleet(world, plans);
  const savings = await readAllPages(manager, '/savings', { limit: 7 });
  const yearlyCents = savings.reduce((sum, saving) => sum + saving.yearlyCents, 0);
  expect(await manager.read('/savings/total')).toMatchObject({
    count: savings.length,
    yearlyCents,
  });
  return manager.lines.map((line) =>
    savings
      .filter(({ lineId }) => lineId === line.id)
      .map((saving) => `${saving.kind} ${saving.yearlyCents / 12}`)
      .sort(),
  );
}

async function expectCases(cases) {
  const entries = Object.entries(cases);
  const found = await findOn(entries.map(([, [plan]]) => plan));
  expect(Object.fromEntries(entries.map(([name], index) => [name, found[index]]))).toEqual(
    Object.fromEntries(entries.map(([name, [, ...expected]]) => [name, expected])),
  );
}

test('an idle SIM is one finding, worth its offer and its options', () =>
  expectCases({
    idle: [{ cycles: idle, held: [data, filter] }, 'idleLine 1450'],
    'one SMS': [{ offer: small, cycles: [{}, { sms: 1 }, {}] }],
    'woken in the open cycle': [{ cycles: [...idle, { minutes: 1 }] }],
    free: [{ offer: free, cycles: idle }],
    suspended: [{ status: 'suspended', cycles: idle }],
    ceased: [{ status: 'ceased', cycles: idle }],
    fixed: [{ kind: 'fixed', number: '+390212340001', simType: null, cycles: idle }],
  }));

test('silence is idleness only where billing reports the others, and sends no zeros', async () => {
  expect(await findOn([{}, { cycles: fitting }])).toEqual([['idleLine 1000'], []]);
  expect(await findOn([{}, { cycles: idle }])).toEqual([[], ['idleLine 1000']]);
  expect(await findOn([{}, { cycles: fitting.with(1, null) }])).toEqual([[], []]);
  expect(await findOn([{}, {}])).toEqual([[], []]);
});

test('new lines and lines with missing data are left alone', () =>
  expectCases({
    'new by its cycle': [{ cycleStart: '2026-11-01', cycles: idle.with(0, null) }],
    'new by its SIM': [{ activatedAt: '2026-10-02', cycles: light }],
    'new by its number': [{ numberSince: '2026-10-02', cycles: idle }],
    'just old enough': [{ activatedAt: '2026-10-01', cycles: idle }, 'idleLine 1000'],
    'an old line with a new SIM': [
      {
        activatedAt: '2026-12-10',
        starts: ['2026-09-01', '2026-10-01', '2026-11-01', '2026-12-01'],
        cycles: [{ dataMb: 40 * GB }, ...light],
      },
      'cheaperOffer 500',
    ],
    'a cycle missing': [{ held: [data], cycles: light.with(1, null) }],
    'a cycle of zeros missing': [{ cycles: idle.with(2, null) }],
    'two weeks missing': [{ cycles: thrice({ dataMb: 9, days: 28 }).with(1, { days: 14 }) }],
  }));

test('an option is unused if no cycle reached what it adds', () => {
  const on = (held, usage) => ({ offer: small, held, cycles: [{ sms: 1 }, usage, { sms: 1 }] });
  return expectCases({
    'exactly the offer': [on([data], { dataMb: 2 * GB }), 'unusedOption 300'],
    'one megabyte more': [on([data], { dataMb: 2 * GB + 1 })],
    'one of two': [on([data, moreData], { dataMb: 3 * GB }), 'unusedOption 900'],
    'both used': [on([data, moreData], { dataMb: 8 * GB })],
    'never abroad': [on([travel], { dataMb: 2 * GB }), 'unusedOption 700'],
    abroad: [on([travel], { dataMb: 2 * GB, roaming: true })],
    'no allowance': [on([filter], {})],
    'added lately': [on([{ ...data, activeFrom: '2026-10-02' }], {})],
    'due to end': [on([{ ...data, activeUntil: '2027-01-31' }], {})],
  });
});

test('a cheaper offer covers every cycle, without the options that are to go', () =>
  expectCases({
    cheapest: [{ offer: large, cycles: light }, 'cheaperOffer 2000'],
    'one busy cycle': [
      { offer: large, cycles: light.with(0, { minutes: 101 }) },
      'cheaperOffer 1500',
    ],
    'busy now': [{ offer: large, cycles: [...light, { dataMb: 11 * GB }] }],
    'both at once': [
      { offer: large, held: [data], cycles: thrice({ dataMb: 6 * GB }) },
      'cheaperOffer 1500',
      'unusedOption 300',
    ],
    'with an option that stays': [
      { offer: large, held: [travel], cycles: thrice({ dataMb: 4 * GB, roaming: true }) },
      'cheaperOffer 1500',
    ],
  }));

test('on a generated fleet, all planted waste is found and nothing else', async () => {
  const using = (least, most) =>
    fc.tuple(
      ...thrice(fc.record({ dataMb: fc.integer({ min: least, max: most }), minutes: fc.nat(100) })),
    );
  const [fitsSmall, fitsMedium] = [using(1, 2 * GB), using(2 * GB + 1, 10 * GB)];
  const planted = (usage, plan, ...waste) => usage.map((cycles) => [{ cycles, ...plan }, waste]);
  const line = fc.oneof(
    planted(fitsSmall, { offer: small, held: [filter] }),
    planted(fitsMedium, { offer: medium }),
    planted(using(10 * GB + 1, 15 * GB), { offer: medium, held: [data] }),
    planted(using(10 * GB + 1, 80 * GB), { offer: large }),
    planted(fitsSmall, { offer: large, activatedAt: '2026-12-20' }),
    planted(
      fc.tuple(fitsSmall, fc.nat(2)).map(([cycles, gap]) => cycles.with(gap, null)),
      { offer: large },
    ),
    planted(fc.constant(idle), { offer: large, held: [travel] }, 'idleLine 3200'),
    planted(fitsMedium, { offer: medium, held: [data] }, 'unusedOption 300'),
    planted(fitsMedium, { offer: large }, 'cheaperOffer 1500'),
    planted(fitsSmall, { offer: medium, held: [travel] }, 'cheaperOffer 500', 'unusedOption 700'),
  );
  const sim = fc
    .record({
      day: fc.integer({ min: 1, max: 30 }),
      simType: fc.constantFrom(...small.eligibleSimTypes),
    })
    .map(({ day, simType }) => {
      const date = String(day).padStart(2, '0');
      const months = day <= 8 ? ['10', '11', '12'] : ['09', '10', '11'];
      const starts = months.map((month) => `2026-${month}-${date}`);
      return { simType, cycleStart: `2024-05-${date}`, starts };
    });

  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(line, sim), { minLength: 80 }), async (fleet) => {
      const found = await findOn(fleet.map(([[plan], fields]) => ({ ...plan, ...fields })));
      expect(found).toEqual(fleet.map(([[, waste]]) => waste));
    }),
    { numRuns: 3, endOnFailure: true },
  );
});

test("a line that joins the company is not judged by its former owner's usage", async () => {
  const former = await givenFleet(world, [{ cycles: idle }]);
  expect((await former.read('/savings')).items).toHaveLength(1);
  const { id: companyId } = await world.given.company();
  await world.given.feed('lines', { ...former.lines[0], companyId });

  const manager = await world.given.managerOf(companyId);
  expect((await manager.read('/savings')).items).toEqual([]);
});
