import { formatPhone } from '@telecom/contract/phone';
import { html } from 'htm/preact';
import { z } from 'zod';

import type { Section } from '../section.ts';

const SHOWN = 6;

export const smsSection: Section = {
  title: 'SMS',

  render: ({ sms }) => html`
    <div id="sms" data-live>
      <p>${sms.messages.length > 0 ? 'Newest first.' : 'None yet. Ask for a code in the app.'}</p>
      <table>
        ${sms.messages
          .slice(-SHOWN)
          .reverse()
          .map(
            ({ to, text }) =>
              html`<tr>
                <th scope="row">${formatPhone(to)}</th>
                <td>${text}</td>
              </tr>`,
          )}
      </table>
    </div>
  `,

  routes(app, { sms }) {
    app.get('/sms', (request) => {
      const { to } = z.object({ to: z.string().optional() }).parse(request.query);
      return to ? sms.sentTo(to) : sms.messages;
    });
  },
};
