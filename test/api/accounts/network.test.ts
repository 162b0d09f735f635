import { defaultTimeouts } from '@telecom/server/timeouts';
import { expect, test, vi } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { refusal } from '../../support/client.ts';

const { api, given, network, sms } = await worldForFile({
  timeouts: { ...defaultTimeouts, network: 100 },
});

const notRecognised = refusal(401, 'numberNotRecognised');
const signIn = (headers) => api.post('/auth/network', { consent: true }, headers);
const change = (client) => client.post('/sim-links/otp', { phone: '3399999999' });

test('only the network vouches for a number: no header does, nor a network that fails', async () => {
  const { number } = await given.line();
  await network.putInPhone(null);
  expect(await signIn({ 'x-msisdn': number })).toMatchObject(notRecognised);

  await network.putInPhone(number);
  vi.spyOn(network, 'numberOf').mockRejectedValueOnce(new Error('down'));
  expect(await signIn()).toMatchObject(notRecognised);
  expect((await signIn()).body.user.phone).toBe(number);
});

test('a network that never answers is given up on', async () => {
  vi.spyOn(network, 'numberOf').mockReturnValue(new Promise(() => {}));
  expect(await signIn()).toMatchObject(notRecognised);
});

test("a SIM that is no customer's, or has ceased, is not recognised", async () => {
  const ceased = await given.line({ status: 'ceased' });
  for (const number of ['+393399999999', ceased.number]) {
    await network.putInPhone(number);
    expect(await signIn()).toMatchObject(notRecognised);
  }
});

test('a first visit needs consent, and makes one login however many requests race', async () => {
  await network.putInPhone((await given.line()).number);
  expect(await api.post('/auth/network', {})).toMatchObject(refusal(400, 'consentRequired'));

  const replies = await Promise.all(Array.from({ length: 6 }, () => signIn()));
  replies.push(await api.post('/auth/network', {}));
  expect(new Set(replies.map(({ body }) => body.user.id)).size).toBe(1);
});

test('a change waits for the SMS code, once for each session', async () => {
  const { line } = await given.employee();
  const [holder, guest] = [await given.onNetwork(line), await given.onNetwork(line)];
  const held = refusal(403, 'confirmationRequired');
  expect((await holder.get(`/lines/${line.id}`)).status).toBe(200);

  const confirm = () =>
    holder.post('/account/confirmation', { code: sms.lastCodeFor(line.number) });
  expect(await confirm()).toMatchObject(refusal(401, 'wrongCode'));
  expect(await change(holder)).toMatchObject(held);

  await holder.post('/account/otp', { purpose: 'confirm' });
  expect((await confirm()).status).toBe(204);
  expect([(await change(holder)).status, (await change(holder)).status]).toEqual([200, 200]);
  expect(await change(guest)).toMatchObject(held);
  expect((await guest.post('/auth/logout')).status).toBe(204);
});
