import { randomUUID } from 'node:crypto';

import { startSignedIn } from '../../dev/signed-in-page.ts';
import { test } from '../support/browser.ts';
import { waitingRoom } from '../support/chat.ts';
import { bodyOf } from '../support/client.ts';
import { aPromotion, aRequest } from '../support/company-records.ts';
import { givenInvoice, givenManager } from '../support/invoices.ts';
import { anOption } from '../support/records.ts';
import { expectRequestsSideBySide } from '../support/requests.ts';

test("each of a manager's and an agent's screens asks side by side, and is drawn at once on a second visit", async ({
  page,
  given,
  world,
}) => {
  test.slow();
  const manager = await givenManager(world);
  const { companyId, line } = manager;
  const [promotion, request, option] = [aPromotion(), aRequest(companyId), anOption()];
  await world.billing.publish('promotions', [promotion]);
  await world.billing.publish('fixedLineRequests', [request]);
  await world.billing.publish('options', [option]);
  const invoice = await givenInvoice(world, companyId);
  const order = { selection: { lineIds: [line.id] }, type: 'addOption', optionId: option.id };
  const bulkChange = bodyOf(
    await manager.post('/bulk-changes', order, { 'idempotency-key': randomUUID() }),
  );
  const { threadId } = await waitingRoom(world, manager);

  await startSignedIn(page, manager);
  await expectRequestsSideBySide(page, [
    '/',
    '/lines',
    `/lines/${line.id}`,
    '/invoices',
    `/invoices/${invoice.id}`,
    `/invoices/${invoice.id}/rows`,
    `/invoices/${invoice.id}/difference/roaming`,
    '/spend',
    '/savings',
    '/devices',
    '/activity',
    '/fixed-line-requests',
    `/fixed-line-requests/${request.id}`,
    `/promotions/${promotion.id}`,
    `/bulk-changes/${bulkChange.id}`,
    '/chat',
  ]);

  await startSignedIn(page, await given.agent());
  await expectRequestsSideBySide(page, ['/agent', `/agent/${threadId}`]);
});
