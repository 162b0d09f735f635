import { addDays } from '@telecom/contract/calendar';
import { expect, test } from 'vitest';

import { chargesOn } from '../../../dev/demo/charges.ts';
import { instalmentsOn } from '../../../dev/demo/devices.ts';
import { companies, demoFleet } from '../../../dev/demo/fleet.ts';
import { demoInvoices } from '../../../dev/demo/invoices.ts';

const ofStudio = ({ companyId }) => companyId === companies.studio.id;
const firstDay = '2027-01-08';
const demo = { firstDay, fleet: demoFleet(firstDay).filter(ofStudio) };
const sum = (items) => items.reduce((total, { amountCents }) => total + amountCents, 0);

test("the demo's next invoice bills the month's charges and instalments, and pays an older one", () => {
  const [paid, issued] = demoInvoices.onDay(demo, '2027-02-05').invoices.filter(ofStudio);

  const january = Array.from({ length: 31 }, (_, index) => addDays('2027-01-01', index));
  const charges = demo.fleet
    .filter((line) => line.creditCents === null)
    .flatMap((line) => january.flatMap((day) => chargesOn(line, day)));
  const instalments = instalmentsOn(demo, '2027-01-01').filter(ofStudio);
  expect(issued.amountCents - issued.vatCents).toBe(sum(instalments) - sum(charges));
  expect(demoInvoices.atStart(demo).invoices).toContainEqual({ ...paid, status: 'unpaid' });
});
