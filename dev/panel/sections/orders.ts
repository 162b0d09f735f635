import type { OrderType } from '@telecom/contract/features/orders/rules';
import { formatEuros } from '@telecom/contract/money';
import { formatPhone } from '@telecom/contract/phone';
import { text } from '@telecom/contract/schema';
import { ordersOf } from '@telecom/server/features/orders/read-orders';
import type { SubmittedOrder } from '@telecom/server/operator/order-desk';
import { html } from 'htm/preact';
import { z } from 'zod';

import { creditPolicies } from '../../stand-ins/order-desk.ts';
import type { World } from '../../world.ts';
import { Field } from '../parts.ts';
import { PanelError, type Section } from '../section.ts';

const SHOWN = 10;
const DEFAULT_REASON = 'Non compatibile con il contratto';

const verbs: Record<OrderType, string> = {
  credit: 'credit',
  changeOffer: 'change to',
  addOption: 'add',
  removeOption: 'remove',
  blockSim: 'block the SIM',
  unblockSim: 'unblock the SIM',
  replaceSim: 'replace the SIM',
};

const policyNames = {
  confirm: 'Confirm them at once',
  wait: 'Leave them to be decided here',
  reject: 'Reject them, so that they are refunded',
};

const decision = z.object({
  done: text(64).optional(),
  rejected: text(64).optional(),
  reason: text(500).trim().optional(),
});

export const ordersSection: Section = {
  title: 'Orders',

  async render(world) {
    const pending = await world.orderDesk.pending();
    const chosen = await world.orderDesk.creditPolicy();
    const rows = await Promise.all(pending.slice(0, SHOWN).map((order) => orderRow(world, order)));
    const policies = creditPolicies.map(
      (policy) =>
        html`<option value=${policy} selected=${policy === chosen}>${policyNames[policy]}</option>`,
    );

    return html`
      <div id="orders" data-live>
        <p>
          ${pending.length > 0 ? `Waiting for billing: ${pending.length}.` : 'No order is waiting.'}
        </p>
        <table>
          ${rows}
        </table>
      </div>
      <form id="decide-order" action="/orders/decide">
        <${Field} wide label="Reason for a rejection" name="reason" value=${DEFAULT_REASON} />
      </form>
      <form action="/orders/confirm-options">
        <button class="quiet">Confirm all option orders</button>
      </form>
      <form action="/orders/credit-policy">
        <${Field} wide label="Credits for top-ups">
          <select name="policy">
            ${policies}
          </select>
        <//>
        <button class="quiet">Save</button>
      </form>
    `;
  },

  routes(app, { orderDesk, settle }) {
    app.get('/orders', () => orderDesk.pending());

    app.post('/orders/decide', async (request) => {
      const { done, rejected = '', reason } = decision.parse(request.body);
      // The changed records are built on the mirror's, so it catches up first.
      await settle();
      const wasPending = await (done
        ? orderDesk.decide(done, { status: 'done' })
        : orderDesk.decide(rejected, { status: 'rejected', reason: reason || DEFAULT_REASON }));
      if (!wasPending) throw new PanelError('Give the id of a waiting order as done or rejected.');
      return { message: done ? 'The order is confirmed.' : 'The order is rejected.' };
    });

    app.post('/orders/confirm-options', async () => {
      await settle();
      // Only these: other orders each rewrite their line's record, and would undo one another.
      const pending = (await orderDesk.pending()).filter(
        ({ type }) => type === 'addOption' || type === 'removeOption',
      );
      for (const { id } of pending) await orderDesk.decide(id, { status: 'done' });
      return { message: `Orders confirmed: ${pending.length}.` };
    });

    app.post('/orders/credit-policy', async (request) => {
      const { policy } = z.object({ policy: z.enum(creditPolicies) }).parse(request.body);
      await orderDesk.setCreditPolicy(policy);
      return { message: 'Saved.' };
    });
  },
};

async function orderRow({ mirror }: World, order: SubmittedOrder) {
  const { id, type, lineId, amountCents, endsOn } = order;
  const line = await mirror
    .selectFrom('lines')
    .where('id', '=', lineId)
    .selectAll()
    .executeTakeFirstOrThrow();
  const named = await ordersOf(mirror, line).where('id', '=', id).executeTakeFirst();
  const target = amountCents ? formatEuros(amountCents) : named?.targetName;

  return html`<tr>
    <td>
      <p>
        <b>${formatPhone(line.number)}</b>: ${verbs[type]} ${target} ${endsOn && `until ${endsOn}`}
      </p>
      <button form="decide-order" name="done" value=${id}>Confirm</button>${' '}
      <button form="decide-order" name="rejected" value=${id} class="quiet">Reject</button>
    </td>
  </tr>`;
}
