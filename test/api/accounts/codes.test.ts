import { expect, test, vi } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { refusal } from '../../support/client.ts';

const world = await worldForFile();
const { api, given, sms, clock } = world;

const ask = (phone, purpose = 'signIn', headers) =>
  api.post('/auth/otp', { phone, purpose }, headers);
const verify = (phone, code) => api.post('/auth/verify', { phone, code, consent: true });
const wrongCode = refusal(401, 'wrongCode');

async function codeFor(phone, purpose) {
  await ask(phone, purpose);
  return sms.lastCodeFor(phone);
}

async function guessWrong(phone, times) {
  const sent = sms
    .sentTo(phone)
    .map(({ text }) => text)
    .join();
  const guess = ['000000', '111111'].find((code) => !sent.includes(code));
  return Promise.all(Array.from({ length: times }, () => verify(phone, guess)));
}

test.each(['393 1234567', '393931234567', '+39 393 1234567', '0039 393 123 4567'])(
  'a code asked for %s goes to +393931234567',
  async (typed) => {
    await given.line({ id: 'L-393', number: '3931234567' });
    const before = sms.messages.length;
    await ask(typed);
    expect(sms.messages.slice(before)).toMatchObject([{ to: '+393931234567' }]);
  },
);

test.each(['02 1234 5678', '+39 338 12345678', '800 123456', '+44 7700 900123'])(
  '%s is refused as not a mobile number',
  async (phone) => {
    const before = sms.messages.length;
    expect(await ask(phone)).toMatchObject(refusal(400, 'notMobileNumber'));
    expect(sms.messages).toHaveLength(before);
  },
);

test("the SMS says what the code is for, in the caller's language", async () => {
  const { number } = await given.line();
  await ask(number, 'register', { 'accept-language': 'it-IT,it;q=0.9' });
  await ask(number, 'signIn', { 'accept-language': 'de, en-GB;q=0.8' });
  expect(sms.sentTo(number).map(({ text }) => text)).toEqual([
    expect.stringContaining('per registrarti'),
    expect.stringContaining('to sign in'),
  ]);
});

test('replies do not reveal who is a customer', async () => {
  const { number } = await given.line();
  async function replies(phone) {
    const all = [];
    for (let send = 0; send < 6; send++) all.push(await ask(phone));
    all.push(...(await guessWrong(phone, 1)));
    return all.map(({ status, body }) => ({ status, body }));
  }
  expect(await replies('3399999999')).toEqual(await replies(number));
  expect(sms.sentTo('3399999999')).toEqual([]);
});

test('a failing SMS gateway is logged without the text, not revealed, and tried again', async () => {
  const { number } = await given.line();
  vi.spyOn(sms, 'send').mockImplementationOnce(({ text }) => Promise.reject(new Error(text)));
  expect((await ask(number)).status).toBe(200);
  await expect.poll(() => sms.sentTo(number)).toHaveLength(1);
  expect(world.logs.join()).toContain('the SMS gateway failed');
  expect(world.logs.join()).not.toContain('Area Business');
});

test('the right code, submitted 20 times at once, succeeds once and locks nothing', async () => {
  const { number } = await given.line();
  const code = await codeFor(number);
  const replies = await Promise.all(Array.from({ length: 20 }, () => verify(number, code)));
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
  expect((await verify(number, await codeFor(number))).status).toBe(200);
});

test('a code works only for its own purpose and number', async () => {
  const [{ number }, other] = [await given.line(), await given.line()];
  expect(await verify(number, await codeFor(number, 'register'))).toMatchObject(wrongCode);
  expect(await verify(number, await codeFor(other.number))).toMatchObject(wrongCode);
});

test('a code lasts five minutes', async () => {
  const [early, late] = [await given.line(), await given.line()];
  await clock.moveTo('2027-01-08T12:00:00Z');
  const codes = [await codeFor(early.number), await codeFor(late.number)];
  await clock.moveTo('2027-01-08T12:04:30Z');
  expect((await verify(early.number, codes[0])).status).toBe(200);
  await clock.moveTo('2027-01-08T12:05:30Z');
  expect(await verify(late.number, codes[1])).toMatchObject(wrongCode);
});

test('after two wrong tries and a resend, the first SMS still works', async () => {
  const { number } = await given.line();
  const first = await codeFor(number);
  await guessWrong(number, 2);
  const second = await codeFor(number);
  await guessWrong(number, 2);
  expect((await verify(number, first)).status).toBe(200);
  expect(await verify(number, second)).toMatchObject(wrongCode);
});

test('a resend does not reset the five tries', async () => {
  const { number } = await given.line();
  const first = await codeFor(number);
  await guessWrong(number, 2);
  const second = await codeFor(number);
  await guessWrong(number, 3);
  expect(await verify(number, first)).toMatchObject(wrongCode);
  expect(await verify(number, second)).toMatchObject(wrongCode);
  expect((await verify(number, await codeFor(number))).status).toBe(200);
});

test('a number gets ten failures a day, however fast they come', async () => {
  const { number } = await given.line();
  await ask(number);
  const replies = await guessWrong(number, 25);
  expect(replies.filter(({ status }) => status === 401)).toHaveLength(10);
  expect(await verify(number, await codeFor(number))).toMatchObject(
    refusal(429, 'tooManyAttempts'),
  );
});

test('a number gets five codes an hour, and is told how long to wait', async () => {
  const { number } = await given.line();
  const replies = await Promise.all(Array.from({ length: 8 }, () => ask(number)));
  expect(sms.sentTo(number)).toHaveLength(5);
  const refused = replies.find(({ status }) => status === 429);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(3000);
});
