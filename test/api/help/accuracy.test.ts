import { readFile } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';

const { given } = await worldForFile();
const employee = await given.employee();
const clients = { employee, manager: await given.managerOf(employee.line.companyId) };

const file = await readFile(new URL('questions.tsv', import.meta.url), 'utf8');
const [, ...questions] = file
  .split('\n')
  .filter((line) => line && !line.startsWith('#'))
  .map((line) => line.split('\t'))
  .map(([language, role, topic, text]) => ({ language, role, topic, text }));

test.each([
  ['get the right category first', questions.filter(({ topic }) => topic !== 'none')],
  ['that are off-topic get no answer', questions.filter(({ topic }) => topic === 'none')],
])('at least 85 in 100 unseen questions %s', async (_, asked) => {
  const misses = [];
  for (const { language, role, topic, text } of asked) {
    const { items } = await clients[role].read(`/faqs?q=${encodeURIComponent(text)}`, {
      'accept-language': language,
    });
    const found = items[0]?.category ?? 'none';
    if (found !== topic) misses.push(`${text}: ${found}, not ${topic}`);
  }
  expect(1 - misses.length / asked.length, misses.join('\n')).toBeGreaterThanOrEqual(0.85);
});
