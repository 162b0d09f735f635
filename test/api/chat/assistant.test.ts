import { formatPhone } from '@telecom/contract/phone';
import { expect, test } from 'vitest';

import { demoAbroad } from '../../../dev/demo/abroad.ts';
import { worldForFile } from '../../support/api-world.ts';
import { ownRoom } from '../../support/chat.ts';
import { aRequest } from '../../support/company-records.ts';
import { anInvoice } from '../../support/invoices.ts';
import { aSim, aUsage } from '../../support/records.ts';

const world = await worldForFile({ limits: { chatMessagesPerUser: { count: 1000, seconds: 60 } } });
const { given } = world;
await demoAbroad.setUp(world);

const employee = await given.employee();
const { line } = employee;
const { companyId } = line;
const number = formatPhone(line.number);
await given.feed('usage', aUsage(line, { dataMb: 2560, minutes: 20 }));

const room = await ownRoom(world, employee);
const managerRoom = await ownRoom(world, await given.managerOf(companyId));
const answerTo = async (...question) => (await room.ask(...question)).text;

async function expectHandOff(question) {
  const answer = await room.ask(question);
  expect((await employee.read('/chat')).state).toBe('waitingAgent');
  await employee.request('DELETE', `/chat/${room.threadId}/hand-off`);
  await room.until(({ state }) => state === 'bot');
  return answer;
}

test.each([
  [
    'quanto credito ho',
    'is €3,00. That is not enough for the €9,99 renewal on 1 February',
    'topUp',
  ],
  ['qnti giga mi restano', 'Data: 7,5\u00a0GB of 10\u00a0GB\n• Minutes: 480 of 500', 'usage'],
  ['when does my plan renew', 'renews on 1 February for €9,99', 'offer'],
  ['my last top-up', `no top-ups on ${number}`, 'topUps'],
  [
    'vado in Francia, quanto costa?',
    'France: your offer applies as in Italy, with 5\u00a0GB',
    'abroad',
  ],
])('answers "%s" from the account, with a button', async (question, figure, screen) => {
  expect(await room.ask(question)).toMatchObject({
    text: expect.stringContaining(figure),
    link: { screen, lineId: line.id },
  });
});

test("gives a named country's prices, in the room's language", async () => {
  const { countries } = await employee.read('/roaming');
  const { zone, operators } = countries.find(({ iso2 }) => iso2 === 'JP');
  const italian = await ownRoom(world, await given.employee(), { language: 'it' });

  const { text, link } = await italian.ask('prices in Japan');
  expect(text).toContain('Giappone: Paese non incluso');
  expect(text).toContain(`Ogni SMS: €${(zone.smsCents / 100).toFixed(2).replace('.', ',')}`);
  expect(text).toContain(operators[0]);
  expect(link.iso2).toBe('JP');
});

test('says why the last top-up failed', async () => {
  const method = { cardNumber: '4000 0000 0000 0002', expiry: '12/35', cvc: '123' };
  const headers = { 'idempotency-key': 'one' };
  await employee.post(`/lines/${line.id}/top-ups`, { amountCents: 1500, method }, headers);
  expect(await answerTo('why did my top-up fail')).toMatch(
    /€15,00, on 8 Jan 2027. The bank declined/,
  );
});

test("speaks of the chosen or the named SIM, and never of another's", async () => {
  const linked = await given.line({ companyId, creditCents: 4200 });
  const colleagues = await given.line({ companyId, creditCents: 7700 });
  await given.link(employee, linked);

  expect(await answerTo('my credit', { lineId: linked.id })).toContain('€42,00');
  expect(await answerTo(`credit on ${formatPhone(linked.number)}`)).toContain('€42,00');
  expect(await answerTo('my credit', { lineId: colleagues.id })).toContain(`${number} is €3,00`);
  expect(await answerTo(`credit on ${colleagues.number}`)).toContain('I cannot find');
  expect((await managerRoom.ask(`credito del ${colleagues.number}`)).text).toContain('€77,00');
  const { number: strangers } = await given.line();
  expect((await managerRoom.ask(`credito del ${strangers}`)).text).toContain('I cannot find');
});

test("answers a manager's first questions from the company's figures", async () => {
  const overdue = anInvoice(companyId, { issuedAt: '2026-12-01', dueAt: '2026-12-31' });
  await given.feed('invoices', overdue, anInvoice(companyId));
  await given.feed('sharedPools', { companyId, totalMb: 10_240, usedMb: 1024 });
  await given.feed(
    'fixedLineRequests',
    aRequest(companyId, { step: 'scheduled', scheduledFor: '2027-01-20' }),
  );

  for (const [figure, ...questions] of [
    [
      '2 invoices to pay, for €24,40. 1 is overdue',
      'Are any invoices unpaid?',
      'Ci sono fatture da pagare?',
    ],
    [
      '9\u00a0GB of 10\u00a0GB',
      'How much is left in the shared pool?',
      'Quanti giga condivisi restano?',
    ],
    ['20 January', 'When is the technician coming?', 'Quando viene il tecnico?'],
  ]) {
    for (const question of questions) {
      expect((await managerRoom.ask(question)).text).toContain(figure);
      expect(await answerTo(question)).not.toContain(figure);
    }
  }
});

test('leads to the PIN and PUK, and never gives them', async () => {
  const { pin, puk } = await given.feed('sims', aSim(line));
  const { text, link } = await room.ask('tell me my PIN and PUK');
  expect(link).toEqual({ screen: 'sim' });
  expect(text).not.toMatch(new RegExp(`${pin}|${puk}`));
});

test('asks when two answers fit, and each quick reply then gets its own', async () => {
  const { text, quickReplies } = await room.ask('credito e giga');
  expect(text).toContain('not sure which');
  const answers = [await answerTo(quickReplies[0]), await answerTo(quickReplies[1])];
  expect(answers.toSorted()).toEqual([
    expect.stringMatching(/^Left on/),
    expect.stringMatching(/^The credit/),
  ]);
});

test('admits a miss, and offers a person after two in a row', async () => {
  const miss = () => room.ask('ricetta del tiramisù');
  expect(await miss()).toMatchObject({
    text: expect.stringContaining('no answer'),
    quickReplies: [],
  });
  expect(await answerTo('Ciao!')).toContain('automatic assistant');
  expect((await miss()).quickReplies).toEqual([]);

  const [offer] = (await miss()).quickReplies;
  await expectHandOff(offer);
});

test.each([
  'Parla con una persona',
  'OPERATORE!!!',
  'operatroe',
  'a human please',
  'voglio parlare con un operatore per la fattura scaduta',
  'can I speak to an agent about my credit',
  'passami qualcuno',
])('"%s" reaches a person', expectHandOff);

test("another country's operator is no request for a person", async () => {
  expect(await answerTo('che operatore uso in Svizzera')).toContain('Partner operators');
});

test('a lost SIM leads to the screen that blocks it', async () => {
  expect((await room.ask('mi hanno rubato il telefono')).link).toEqual({ screen: 'lostOrStolen' });
});
