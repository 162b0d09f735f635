import { expect, test } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { bodyOf, refusal } from '../../support/client.ts';
import { custodyOf, roomForCodes, stillOpen, waysIn } from '../../support/custody.ts';
import { PASSWORD } from '../../support/given.ts';
import { aSim } from '../../support/records.ts';

const world = await worldForFile({ limits: roomForCodes });
const { api, given } = world;

const { companyId } = await given.line();
const manager = await given.managerOf(companyId);
const accomplice = await given.employee({ companyId });

test('a leaver who kept the SIM is out, with every link, until the line is given again', async () => {
  const line = await given.line({ companyId });
  const managed = custodyOf(manager, line);
  bodyOf(await managed.give(' Luca Bruno '));
  const [leaver, colleague] = [await given.holderOf(line), await given.employee({ companyId })];
  await given.link(colleague, line);
  await given.link(leaver, colleague.line);
  expect((await managed.access()).logins).toMatchObject([
    { isHolder: true, number: line.number, name: 'Luca Bruno' },
    { isHolder: false, number: colleague.line.number, name: null },
  ]);
  const withCodesSentBefore = await waysIn(world, line, accomplice);
  const keptForLater = await waysIn(world, line, accomplice);

  bodyOf(await managed.end());
  expect(await leaver.get('/lines')).toMatchObject(refusal(401, 'unauthenticated'));
  const signIn = await api.post('/auth/login', { phone: line.number, password: PASSWORD });
  expect(signIn.body.code).toBe('wrongCredentials');
  expect(await colleague.get(`/lines/${line.id}`)).toMatchObject(refusal(404, 'notFound'));
  expect((await colleague.read('/linkers')).items).toEqual([]);
  expect(await stillOpen(withCodesSentBefore)).toEqual([]);

  await given.feed('lines', { ...line, statusAsOf: '2027-01-08T12:00Z' });
  await given.feed('sims', aSim(line, { activatedAt: '2027-01-09' }));
  expect(await stillOpen(await waysIn(world, line, accomplice))).toEqual([]);
  expect(await managed.access()).toMatchObject({
    holderName: null,
    closedAt: expect.any(String),
    logins: [],
  });

  bodyOf(await managed.give());
  expect(await managed.access()).toMatchObject({ holderName: 'Sara Gallo', closedAt: null });
  expect(await stillOpen(keptForLater)).toEqual(['network']);
  const ways = await waysIn(world, line, colleague);
  expect(await stillOpen(ways)).toEqual(Object.keys(ways));
});

test("a repeated or late request does not end the next holder's access", async () => {
  const { line } = await given.employee({ companyId });
  const managed = custodyOf(manager, line);
  const { handOvers } = await managed.access();
  expect(await managed.give()).toMatchObject(refusal(409, 'lineHasHolder'));

  await Promise.all([1, 2, 3].map(async () => bodyOf(await managed.end({ handOvers }))));
  expect(await managed.give('  ')).toMatchObject(refusal(400, 'invalidInput'));
  bodyOf(await managed.give());
  const next = await given.holderOf(line);

  expect(await managed.end({ handOvers })).toMatchObject(refusal(409, 'lineChangedHands'));
  expect(await next.read(`/lines/${line.id}`)).toMatchObject({ holderName: 'Sara Gallo' });
  expect((await manager.read(`/activity?lineId=${line.id}`)).items).toHaveLength(2);
});

test('nobody is left in, however the attempts and the ending interleave', async () => {
  for (let round = 0; round < 4; round++) {
    const line = await given.line({ companyId });
    const managed = custodyOf(manager, line);
    const attempts = Object.values(await waysIn(world, line, accomplice)).map((way) => way());
    await Promise.all(attempts.slice(attempts.length - round));

    const replies = await Promise.all([managed.end(), ...attempts]);
    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
    expect((await managed.access()).logins).toEqual([]);
  }
});

test('giving a spare SIM to someone ends the link of whoever had borrowed it', async () => {
  const line = await given.line({ companyId });
  const borrower = await given.employee({ companyId });
  await given.link(borrower, line);
  bodyOf(await custodyOf(manager, line).give('Sara Conti'));
  expect(await borrower.get(`/lines/${line.id}`)).toMatchObject(refusal(404, 'notFound'));
});
