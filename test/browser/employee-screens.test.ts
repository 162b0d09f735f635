import { demoAbroad } from '../../dev/demo/abroad.ts';
import { expect, openAs, test, text } from '../support/browser.ts';
import { topUp } from '../support/payments.ts';
import { anOffer, aSim } from '../support/records.ts';
import { expectRequestsSideBySide } from '../support/requests.ts';

test("each of an employee's screens asks side by side, and is drawn at once on a second visit", async ({
  page,
  given,
  world,
}) => {
  test.slow();
  await demoAbroad.setUp(world);
  await world.billing.publish('offers', [anOffer()]);
  const employee = await given.employee();
  const { body: paid } = await topUp(employee);
  await given.feed('sims', aSim(employee.line));
  const linked = await given.line({ companyId: employee.line.companyId });
  await given.link(employee, linked);
  await openAs(page, employee);

  const ofLine = [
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
    // Home asks ahead for these two of the chosen line.
    ...['usage', 'offer'].map((end) => `/lines/${linked.id}/${end}`),
    ...others.map((path) => `/${path}`),
  ]);
});

test("text follows the browser's size, and the longest number stays on the screen", async ({
  page,
  context,
  given,
}) => {
  const employee = await given.employee();
  const sim = await given.feed('sims', aSim(employee.line));
  await openAs(page, employee, `/lines/${employee.line.id}/sim`);
  const iccid = text(page, sim.iccid);
  await expect(iccid).toHaveCSS('font-size', '16px');

  const devTools = await context.newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await expect(iccid).toHaveCSS('font-size', '32px');
  const { x, width } = await iccid.boundingBox();
  expect(x + width).toBeLessThan(page.viewportSize().width);
});
