// What customers do during the run. As in the app, a retry repeats its first try's key or id.
import { randomUUID } from 'node:crypto';

import { topUpAmountsCents } from '@telecom/contract/features/top-ups/rules';
import { vi } from 'vitest';

import { enterRoom } from '../../dev/chat-room.ts';
import { bodyOf, createClient } from '../support/client.ts';
import { cards, topUp } from '../support/payments.ts';
import { lines, options } from './scene.ts';

// On a slow machine, kill after kill can keep one customer waiting for many minutes.
const UNTIL_SERVED = { timeout: 3_600_000, interval: 200 };

const cardMix = [cards.approved, cards.approved, ...Object.values(cards)];

/** Each act notes in `diary` what the customer was told, for the audit to hold the product to. */
export function customerActs(rig, diary, scene) {
  let turn = 0;
  const anyServer = () => rig.servers()[turn++ % rig.servers().length].url;

  function persistent({ token }) {
    const request = (method, path, ...rest) =>
      vi.waitFor(async () => {
        const reply = await createClient(anyServer(), token).request(method, path, ...rest);
        if (reply.status < 500) return reply;
        if (reply.status !== 503) diary.failedRequests.push(reply.body.requestId);
        throw new Error(`${method} ${path} answered ${reply.status}.`);
      }, UNTIL_SERVED);
    return {
      token,
      post: (...args) => request('POST', ...args),
      read: (path) => request('GET', path).then(bodyOf),
    };
  }

  const [anonymous, manager] = [persistent({}), persistent(scene.manager)];
  const freeLines = lines.values();

  return {
    /** Gives up if the code does not come, or was spent on a reply that was lost. */
    async signIn() {
      const line = freeLines.next().value;
      const phone = line.number;
      bodyOf(await anonymous.post('/auth/otp', { phone, purpose: 'signIn' }));
      const code = await vi.waitUntil(() => rig.standIns('sms.lastCodeFor', phone)).catch(() => {});
      if (!code) return;
      const reply = await anonymous.post('/auth/verify', { phone, code, consent: true });
      if (reply.body.code === 'wrongCode') return;
      diary.employees.push({ ...persistent(bodyOf(reply)), line, wishes: options.values() });
    },

    async pay(random) {
      const payment = { amountCents: random.pick(topUpAmountsCents), card: random.pick(cardMix) };
      const told = bodyOf(await topUp(random.pick(diary.employees), payment));
      diary.topUps.push(told);
      const sessionId = told.approvalUrl?.split('/').at(-1);
      if (!sessionId) return;
      // The bank's callback may find its server dead.
      await rig.standIns('gateway.answerBank', sessionId, random.chance(0.8)).catch(() => {});
    },

    /** Nobody asks for the same option twice, so a second order for it is a doubled one. */
    async order(random) {
      const { post, line, wishes } = random.pick(diary.employees);
      const optionId = wishes.next().value?.id;
      if (!optionId) return;
      const reply = await post(`/lines/${line.id}/option-requests`, {
        type: 'addOption',
        optionId,
      });
      if (reply.body.code !== 'optionAlreadyActive') bodyOf(reply);
      diary.orders.add(`${line.id} ${optionId}`);
    },

    async chat(random) {
      const { token, read } = random.pick(diary.employees);
      const [{ threadId }, id] = [await read('/chat'), randomUUID()];
      await vi.waitFor(async () => {
        const room = await enterRoom(anyServer(), { token, threadId });
        room.say('Quanto credito ho?', { id });
        const { code } = await room.until((event) => (event.message ?? event).id === id);
        room.socket.close();
        if (code) throw new Error(`The message was refused: ${code}.`);
      }, UNTIL_SERVED);
      diary.chatMessages.push(id);
    },

    async sendInvoice() {
      const key = randomUUID();
      const recipients = [`${key}@example.com`];
      const path = `/invoices/${scene.invoice.id}/sends`;
      bodyOf(await manager.post(path, { recipients }, { 'idempotency-key': key }));
      diary.recipients.push(...recipients);
    },

    async openInvoice() {
      const { items } = await manager.read('/invoices?limit=1');
      await manager.read(`/invoices/${items[0].id}/files`);
    },
  };
}
