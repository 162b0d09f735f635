import { expect, test } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { aRequest } from '../../support/company-records.ts';
import { readAllPages } from '../../support/pages.ts';

const { given } = await worldForFile();
const company = await given.company();
const manager = await given.managerOf(company.id);

const on = (day) => `2027-01-0${day}T09:00:00.000Z`;

test.each([
  {
    story: 'goes through several steps in one batch',
    reports: ['received', 'check'],
    steps: ['received done 1', 'check current 2', 'scheduled upcoming', 'activated upcoming'],
  },
  {
    story: 'skips steps',
    reports: ['check', 'activated'],
    steps: ['received done', 'check done 1', 'scheduled done', 'activated current 2'],
  },
  {
    story: 'goes back a step',
    reports: ['received', 'check', 'scheduled', 'check'],
    steps: ['received done 1', 'check current 2', 'scheduled upcoming', 'activated upcoming'],
  },
  {
    story: 'is cancelled on the way',
    reports: ['received', 'check', 'cancelled'],
    steps: ['received done 1', 'check done 2', 'cancelled current 3'],
  },
  {
    story: 'is first heard of as cancelled',
    reports: ['cancelled'],
    steps: ['received done', 'cancelled current 1'],
  },
])('the steps of a request that $story, also after a replay', async ({ reports, steps }) => {
  const request = aRequest(company.id);
  const records = reports.map((step, index) => ({ ...request, step, updatedAt: on(index + 1) }));
  const expected = steps
    .map((words) => words.split(' '))
    .map(([step, state, day]) => ({ step, state, reachedAt: day ? on(day) : null }));

  for (const batch of [records, records.slice(-1)]) {
    await given.feed('fixedLineRequests', ...batch);
    expect((await manager.read(`/fixed-line-requests/${request.id}`)).steps).toEqual(expected);
  }
});

test('open and closed requests are listed apart, the latest to change first', async () => {
  const { id } = await given.company();
  const steps = ['check', 'activated', 'received', 'cancelled', 'scheduled'];
  await given.feed(
    'fixedLineRequests',
    ...steps.map((step, index) => aRequest(id, { step, updatedAt: on(index + 1) })),
  );
  const theirManager = await given.managerOf(id);
  const list = async (state) => {
    const requests = await readAllPages(theirManager, '/fixed-line-requests', { state, limit: 1 });
    return requests.map(({ step }) => step);
  };
  expect(await list('open')).toEqual(['scheduled', 'received', 'check']);
  expect(await list('closed')).toEqual(['cancelled', 'activated']);
});
