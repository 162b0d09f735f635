import { formatPhone } from '@telecom/contract/phone';
import type { Sms } from '@telecom/server/operator/sms-sender';
import { html } from 'htm/preact';
import { z } from 'zod';

import { Table } from '../parts.ts';
import type { Section } from '../section.ts';

const SHOWN = 6;

const smsRow = ({ to, text }: Sms) => [formatPhone(to), text];

export const smsSection: Section = {
  title: 'SMS',

  render: ({ sms }) => html`
    <div id="sms" data-live>
      <p>${sms.messages.length > 0 ? 'Newest first.' : 'None yet. Ask for a code in the app.'}</p>
      <${Table} rows=${sms.messages.slice(-SHOWN).reverse().map(smsRow)} />
    </div>
  `,

  routes(app, { sms }) {
    app.get('/sms', (request) => {
      const { to } = z.object({ to: z.string().optional() }).parse(request.query);
      return to ? sms.sentTo(to) : sms.messages;
    });
  },
};
