import { formatPhone, looksMobile, toE164 } from '@telecom/contract/phone';
import { html } from 'htm/preact';
import { z } from 'zod';

import { unregisteredNumbers } from '../../demo/logins.ts';
import { Field } from '../parts.ts';
import type { Section } from '../section.ts';

const sim = z.object({
  number: z.string().refine(looksMobile, 'must be an Italian mobile number'),
});

export const networkSection: Section = {
  title: 'Mobile network',

  async render({ network }) {
    const number = await network.numberOf();
    return html`
      <p id="sim-in-phone" data-live>
        ${
          number
            ? html`In the phone: <b>${formatPhone(number)}</b>. Automatic login signs in as its
                holder.`
            : 'No SIM is in the phone, so automatic login falls back to an SMS code.'
        }
      </p>
      <form action="/network/sim">
        <${Field}
          label="SIM's number"
          name="number"
          value=${number ? formatPhone(number) : unregisteredNumbers[0]}
        />
        <button>Put it in the phone</button>
      </form>
      <form action="/network/no-sim">
        <button class="quiet">Take the SIM out</button>
      </form>
    `;
  },

  routes(app, { network }) {
    app.post('/network/sim', async (request) => {
      await network.putInPhone(toE164(sim.parse(request.body).number));
      return { message: 'The SIM is in the phone.' };
    });
    app.post('/network/no-sim', async () => {
      await network.putInPhone(null);
      return { message: 'The SIM is out.' };
    });
  },
};
