import { expect, test, watchForFaults } from '../support/browser.ts';

// The page's markup is Swagger UI's own, so axe is not run on it.
test('the API page lists the endpoints, using no other host', async ({ context }) => {
  const page = await context.newPage();
  const faults = watchForFaults(page);
  await page.goto('/api/docs');
  // The page draws only the endpoints in view.
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(page.getByText("Give a line's credit")).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  expect(faults).toEqual([]);
});
