import { demoAbroad } from '../../dev/demo/abroad.ts';
import { signIn, test } from '../support/browser.ts';
import { topUp } from '../support/payments.ts';
import { anOffer, aSim } from '../support/records.ts';
import { expectRequestsSideBySide } from '../support/requests.ts';

test("each of an employee's screens asks side by side, and is drawn at once on a second visit", async ({
  page,
  given,
  world,
}) => {
  await demoAbroad.setUp(world);
  await world.billing.publish('offers', [anOffer()]);
  const employee = await given.employee();
  const { body: paid } = await topUp(employee);
  await given.feed('sims', aSim(employee.line));
  await signIn(page, employee);

  const ofLine = [
    'usage',
    'offer',
    'offer/change',
    'top-up',
    `top-up?topUpId=${paid.id}`,
    'top-ups',
    'sim',
    'thresholds',
    'lost-or-stolen',
  ];
  const others = [
    '',
    'sims',
    `top-ups/${paid.id}`,
    'notifications',
    'abroad/FR',
    'help',
    'settings',
    'coverage',
  ];
  await expectRequestsSideBySide(page, [
    ...ofLine.map((end) => `/lines/${employee.line.id}/${end}`),
    ...others.map((path) => `/${path}`),
  ]);
});
