import { expect, test } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { aDevice } from '../../support/company-records.ts';
import { readAllPages } from '../../support/pages.ts';

const { given, internal } = await worldForFile();

test('devices are listed by model, by status and by line, and never with a whole IMEI', async () => {
  const { companyId, id: lineId, number } = await given.line();
  const manager = await given.managerOf(companyId);
  const phone = aDevice(companyId, { lineId, payStatus: 'late' });
  const router = aDevice(companyId, {
    model: 'Router 5G',
    payMode: 'oneOff',
    instalmentsTotal: null,
    instalmentsPaid: undefined,
    payStatus: 'completed',
  });
  await given.feed('devices', phone, router);

  const devices = await readAllPages(manager, '/devices', { limit: 1 });
  expect(devices).toMatchObject([
    { id: router.id, lineNumber: null, payMode: 'oneOff', instalmentsTotal: 0 },
    { id: phone.id, lineNumber: number, maskedImei: '•••••••••••4556', instalmentsPaid: 9 },
  ]);
  expect(JSON.stringify(devices)).not.toContain(phone.imei);
  expect((await manager.read('/devices?payStatus=late')).items).toEqual([devices[1]]);
  expect((await manager.read(`/lines/${lineId}/devices`)).items).toEqual([devices[1]]);
});

test('a line that passes to another company leaves its device behind', async () => {
  const line = await given.line();
  await given.feed('devices', aDevice(line.companyId, { lineId: line.id }));
  const moved = await given.feed('lines', { ...line, companyId: (await given.company()).id });

  const [before, after] = [
    await given.managerOf(line.companyId),
    await given.managerOf(moved.companyId),
  ];
  expect((await before.read('/devices')).items).toMatchObject([{ lineId: null, lineNumber: null }]);
  expect((await after.read(`/lines/${line.id}/devices`)).items).toEqual([]);
});

const strangersLine = await given.line();

test.each([
  [{ imei: 990011223344556 }, 'imei: must be 15 digits in quotes'],
  [{ instalmentsPaid: 25 }, 'instalmentsPaid: cannot be more than instalmentsTotal'],
  [{ instalmentsTotal: 0, instalmentsPaid: 0 }, 'instalmentsTotal: is needed'],
  [{ lineId: strangersLine.id }, 'belongs to another company'],
])('a device with %j is set aside with its cause', async (fields, cause) => {
  const device = await given.feed('devices', aDevice((await given.company()).id, fields));
  const { items } = await internal.read('/internal/rejected-records');
  expect(items.find(({ record }) => record.includes(device.id)).reason).toContain(cause);
});
