import { faqCategories } from '@telecom/contract/features/help/rules';
import { listFaqs, matchFaqs } from '@telecom/server/features/help/faqs';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { refusal } from '../../support/client.ts';

const { given, context } = await worldForFile();
const employee = await given.employee();
const manager = await given.managerOf(employee.line.companyId);

async function search(client, q, language = 'it') {
  const page = await client.read(`/faqs?q=${encodeURIComponent(q)}`, {
    'accept-language': language,
  });
  return page.items;
}
const best = async (...input) => (await search(...input))[0];

test('each role has FAQs of its own in every category', async () => {
  const lists = [await search(employee, ''), await search(manager, ' ')];
  for (const faqs of lists) {
    expect([...new Set(faqs.map(({ category }) => category))]).toEqual(faqCategories);
  }
  expect(lists.map((faqs) => faqs.some(({ screen }) => screen === 'invoices'))).toEqual([
    false,
    true,
  ]);
});

test('the same question gets the answer that is true for the role', async () => {
  const question = 'devo girare la fattura al commercialista';
  expect(await best(manager, question)).toMatchObject({
    id: 'invoice-send-how',
    screen: 'invoices',
  });
  expect(await best(employee, question)).toMatchObject({
    id: 'invoice-send-employee',
    screen: null,
  });
});

test("answers in the device's language, whichever the question is in", async () => {
  expect(await best(employee, 'quanto credito ho', 'en-GB')).toEqual({
    id: 'credit-left',
    category: 'credit',
    question: 'How much credit do I have left?',
    answer: expect.stringContaining('remaining credit'),
    screen: 'home',
  });
  expect((await best(employee, 'my balance', 'it-IT')).question).toBe('Quanto credito mi resta?');
});

test.each([
  ['coperutra', 'coverage'],
  ['PASWORD', 'password'],
  ['fattu', 'invoices'],
  ['vado in Perù', 'roaming'],
  ['vado in peru', 'roaming'],
])('forgives the typing of "%s"', async (question, category) => {
  expect(await best(manager, question)).toMatchObject({ category });
});

test('any text is only text, up to 1,000 characters', async () => {
  for (const q of ['constructor', "' or 1=1 --", '???', 'z'.repeat(1000)]) {
    expect(await search(employee, q)).toEqual([]);
  }
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (q) => {
      expect((await search(employee, `${q} puk`)).length).toBeLessThanOrEqual(6);
    }),
    { numRuns: 30 },
  );
  expect(await employee.get(`/faqs?q=${'z'.repeat(1001)}`)).toMatchObject(
    refusal(400, 'invalidInput'),
  );
});

test('the matcher tells one answer from two and from none, and names the account fact', async () => {
  const match = (question) => matchFaqs(context.db, question, { role: 'employee', language: 'en' });

  for (const [question, fact] of [
    ['quanti soldi ho ancora', 'credit'],
    ['quanti giga mi restano', 'dataLeft'],
    ['when does my plan renew', 'renewal'],
    ["quand'è stata la mia ultima ricarica", 'lastTopUp'],
    ['prices in Japan', 'countryPrices'],
    ['operatore', 'person'],
  ]) {
    const { fit, faqs } = await match(question);
    expect([question, fit, faqs[0]?.fact]).toEqual([question, 'one', fact]);
  }
  const both = await match('credito e giga');
  expect(both.fit).toBe('two');
  expect(new Set(both.faqs.slice(0, 2).map(({ fact }) => fact))).toEqual(
    new Set(['credit', 'dataLeft']),
  );
  expect(await match('ricetta del tiramisù')).toEqual({ fit: 'none', faqs: [] });
});

test.each(['employee', 'manager'])(
  "a FAQ's own question finds it alone, for a %s",
  async (role) => {
    const reader = { role, language: 'it' };
    for (const { id, question } of await listFaqs(context.db, reader)) {
      const { fit, faqs } = await matchFaqs(context.db, question, reader);
      expect([fit, faqs[0].id]).toEqual(['one', id]);
    }
  },
);
