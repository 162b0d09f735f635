import {
  button,
  expect,
  expectAccessible,
  heading,
  openAs,
  test,
  text,
} from '../support/browser.ts';

test('an employee browses a topic, asks in their own words and reaches the screen', async ({
  page,
  given,
}) => {
  await openAs(page, await given.employee({ simType: 'standard' }), '/help');

  await page.getByRole('radio', { name: 'Top-ups' }).click();
  await expect(page).toHaveURL('/help?topic=top-up');
  await page.reload();
  await expect(heading(page, 'Top-ups')).toBeVisible();
  await expect(heading(page, 'Credit')).toBeHidden();
  await button(page, 'How do I top up?').click();
  await expect(text(page, 'and pay by card')).toBeVisible();
  await expect(button(page, 'Top up')).toBeHidden();
  await expectAccessible(page);

  await page.getByRole('searchbox').fill('best pizza in Naples');
  await expect(heading(page, 'No answer found')).toBeVisible();

  await page.getByRole('searchbox').fill('nn ricordo il pin');
  await expect(button(page, 'Where do I find my PIN and PUK?')).toHaveAttribute(
    'aria-expanded',
    'true',
  );
  await button(page, 'See SIM details').click();
  await expect(heading(page, 'SIM details')).toBeVisible();
});

test("a manager's answer about one line leads to the list of lines", async ({ page, given }) => {
  const { companyId } = await given.line();
  await openAs(page, await given.managerOf(companyId), '/help');

  await page.getByRole('searchbox').fill('cheaper plan for an employee');
  await button(page, 'Choose a line').click();
  await expect(heading(page, 'Lines')).toBeVisible();
});
