import { aDevice } from '../../support/company-records.ts';

/** No path has a device's id, but the walk also looks for it in every outsider's replies. */
export async function createOwnedIds({ given }, { employee: { line } }) {
  const device = await given.feed('devices', aDevice(line.companyId, { lineId: line.id }));
  return { deviceId: device.id };
}
