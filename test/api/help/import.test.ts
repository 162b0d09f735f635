import { readFile } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { runImport } from '../../support/commands.ts';

const world = await worldForFile();
const employee = await world.given.employee();

const ids = async (q = '') => (await employee.read(`/faqs?q=${q}`)).items.map(({ id }) => id);

const voicemail = `- id: voicemail
  category: options
  it: { question: Come ascolto la segreteria?, answer: Tieni premuto il tasto 1. }
  en: { question: How do I hear my voicemail?, answer: Hold the 1 key. }
`;

test('a file with a bad FAQ changes nothing, and each fault has its line', async () => {
  const before = await ids();
  const file = voicemail + voicemail.replace('options', 'extras') + voicemail + '- id: *new*\n';
  const { exitCode, output } = await runImport(world, 'faqs', file);

  expect(output).toMatch(/line 5: category: .*\nline 9: id: is used by an earlier FAQ/);
  expect(output).toMatch(/line 13: not valid YAML: .* Quote any text that starts with \*/);
  expect(output).toContain('faqs: 0 loaded, 3 rejected');
  expect(exitCode).toBe(1);
  expect(await ids()).toEqual(before);
});

test.each([
  ['at least one FAQ', ''],
  ['line 2: not valid YAML', '- id: a\n  category: b: c\n'],
  ['at most 500 kB', voicemail.repeat(3000)],
])('refuses a file with "%s"', async (message, file) => {
  expect(await runImport(world, 'faqs', file)).toEqual({
    exitCode: 1,
    output: expect.stringContaining(message),
  });
});

test('a running server follows each import, and the bundled file is a valid one', async () => {
  const bundled = await ids();

  const savedOnWindows = `\uFEFF${voicemail.replaceAll('\n', '\r\n')}`;
  expect((await runImport(world, 'faqs', savedOnWindows)).output).toContain(
    '1 loaded, 0 rejected, 1 changed',
  );
  expect(await ids()).toEqual(['voicemail']);
  expect(await ids('segretria')).toEqual(['voicemail']);
  expect(await ids('puk')).toEqual([]);
  expect((await runImport(world, 'faqs', voicemail)).output).toContain('0 changed');

  await runImport(world, 'faqs', await readFile('server/data/faqs.yaml'));
  expect(await ids()).toEqual(bundled);
});
