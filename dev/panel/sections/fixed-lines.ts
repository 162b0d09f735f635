import { addDays } from '@telecom/contract/calendar';
import { requestSteps } from '@telecom/contract/features/fixed-lines/rules';
import { todayInRome } from '@telecom/server/clock';
import { html } from 'htm/preact';
import { z } from 'zod';

import { Field } from '../parts.ts';
import { PanelError, type Section } from '../section.ts';

const DAYS_TO_THE_VISIT = 7;

const move = z.object({ id: z.string(), step: z.enum(requestSteps) });

export const fixedLinesSection: Section = {
  title: 'Fixed-line requests',

  async render({ mirror }) {
    const requests = await mirror
      .selectFrom('fixedLineRequests')
      .selectAll()
      .orderBy('updatedAt', 'desc')
      .orderBy('id')
      .limit(50)
      .execute();
    const choices = requests.map(
      ({ id, companyId, address, step }) =>
        html`<option value=${id}>${companyId}, ${address}: ${step}</option>`,
    );

    return html`
      <form action="/fixed-line-requests">
        <${Field} wide label="Request">
          <select id="fixed-line-requests" name="id" required data-live>
            ${choices}
          </select>
        <//>
        <${Field} label="Step">
          <select name="step">
            ${requestSteps.map((step) => html`<option>${step}</option>`)}
          </select>
        <//>
        <button>Move request</button>
      </form>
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
