import { formatEuros } from '@telecom/contract/money';
import { text } from '@telecom/contract/schema';
import { html } from 'htm/preact';
import { z } from 'zod';

import type { Payment, Stage } from '../../stand-ins/ledger.ts';
import { testCards } from '../../stand-ins/test-cards.ts';
import { renderBankPage } from '../bank-page.ts';
import { Table } from '../parts.ts';
import { PanelError, type Section } from '../section.ts';

const SHOWN = 8;
const MOST_LISTED = 1000;

const stageNames: Record<Stage, string> = {
  open: 'Not charged',
  approval: 'Waiting for the cardholder',
  processing: 'Processing',
  silent: 'Taken, not yet reported',
  succeeded: 'Taken',
  failed: 'Nothing taken',
  refunded: 'Refunded',
};

const cardRows = Object.entries(testCards).map(([number, { about }]) => [number, about]);

function paymentRow({ serial, amountCents, stage }: Payment) {
  return [`PG-${serial}`, formatEuros(amountCents), stageNames[stage]];
}

const session = z.object({ sessionId: text(64) });

export const gatewaySection: Section = {
  title: 'Payment gateway',

  async render({ gateway }) {
    const payments = await gateway.ledger.latest(SHOWN);
    return html`
      <p>Test cards take any future expiry and any security code.</p>
      <${Table} rows=${cardRows} />
      <div id="ledger" data-live>
        <p>${payments.length > 0 ? 'The ledger, newest first:' : 'The ledger is empty.'}</p>
        <${Table} rows=${payments.map(paymentRow)} />
      </div>
    `;
  },

  routes(app, { gateway }) {
    app.get('/gateway/ledger', () => gateway.ledger.latest(MOST_LISTED));

    app.get('/bank/:sessionId', async (request, reply) => {
      const payment = await gateway.ledger.find(session.parse(request.params).sessionId);
      if (!payment) throw new PanelError('The bank knows of no such payment.');
      return reply.type('text/html').send(renderBankPage(payment));
    });

    app.post('/bank/:sessionId', async (request, reply) => {
      const { answer } = z.object({ answer: z.enum(['approve', 'deny']) }).parse(request.body);
      await gateway.answerBank(session.parse(request.params).sessionId, answer === 'approve');
      return reply.redirect(request.url, 303);
    });
  },
};
