import { addDays } from '@telecom/contract/calendar';
import { requestSteps } from '@telecom/contract/features/fixed-lines/rules';
import { todayInRome } from '@telecom/server/clock';
import { html } from 'htm/preact';
import { z } from 'zod';

import { Field, Table } from '../parts.ts';
import { PanelError, type Section } from '../section.ts';

const SHOWN = 20;
const DAYS_TO_THE_VISIT = 7;

const move = z.object({ id: z.string(), step: z.enum(requestSteps) });

export const fixedLinesSection: Section = {
  title: 'Fixed-line requests',

  async render({ mirror }) {
    const requests = await mirror
      .selectFrom('fixedLineRequests')
      .selectAll()
      .orderBy('id', 'desc')
      .limit(SHOWN)
      .execute();
    const rows = requests.map(({ id, companyId, address, step }) => [
      companyId,
      html`${address}: <b>${step}</b>`,
      html`
        <button
          form="move-request"
          class="quiet"
          name="id"
          value=${id}
          aria-label="Move ${address}"
        >
          Move
        </button>
      `,
    ]);

    return html`
      <form id="move-request" action="/fixed-line-requests">
        <${Field} wide label="Step to move a request to">
          <select name="step">
            ${requestSteps.map((step) => html`<option selected=${step === 'activated'}>${step}</option>`)}
          </select>
        <//>
      </form>
      <div id="fixed-line-requests" data-live><${Table} rows=${rows} /></div>
    `;
  },

  routes(app, { billing, mirror, clock, settle }) {
    app.post('/fixed-line-requests', async ({ body }) => {
      const { id, step } = move.parse(body);
      await settle();
      const request = await mirror
        .selectFrom('fixedLineRequests')
        .select(['id', 'companyId', 'address', 'scheduledFor'])
        .where('id', '=', id)
        .executeTakeFirst();
      if (!request) throw new PanelError(`No request has the id ${id}.`);

      const visit = addDays(todayInRome(clock), DAYS_TO_THE_VISIT);
      const scheduledFor = step === 'scheduled' ? visit : request.scheduledFor;
      await billing.publish('fixedLineRequests', [
        { ...request, step, scheduledFor, updatedAt: clock.now() },
      ]);
      return { message: `${request.address}: ${step}.` };
    });
  },
};
