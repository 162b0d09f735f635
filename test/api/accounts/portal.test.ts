import { expect, test } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { PASSWORD } from '../../support/given.ts';

const { api, given, panelUrl, settle } = await worldForFile();

async function submit(url, fields) {
  const response = await fetch(url, { method: 'POST', body: new URLSearchParams(fields) });
  return (await response.json()).message;
}

test("a family's portal registers its managers and changes their payment method", async () => {
  const portals = await api.read('/portals');
  const { vatNumber } = await given.company({ offerFamily: 'B' });
  const form = { vatNumber, email: 'anna+lavoro@example.com', password: PASSWORD };
  expect(await submit(`${portals.A}/managers`, form)).toMatch(/No customer of offer family A/);
  await submit(`${portals.B}/managers`, form);
  const manager = await given.signIn({ email: form.email });

  await submit(`${portals.B}/payment-method`, { vatNumber, kind: 'card', lastDigits: '0042' });
  await settle();
  expect((await manager.read('/company')).paymentMethod).toMatchObject({
    kind: 'card',
    lastDigits: '0042',
  });

  await submit(`${panelUrl}/managers/remove`, { email: form.email });
  expect((await manager.get('/company')).status).toBe(401);
});

test('the panel puts a SIM in the phone, and takes it out', async () => {
  const { number } = await given.line();
  const signIn = () => api.post('/auth/network', { consent: true });
  await submit(`${panelUrl}/network/sim`, { number });
  expect((await signIn()).body.user.phone).toBe(number);
  await submit(`${panelUrl}/network/no-sim`);
  expect((await signIn()).status).toBe(401);
});
