import { MINUTE_MS, TIME_ZONE } from '@telecom/contract/calendar';
import { fromNow } from '@telecom/server/clock';
import { html } from 'htm/preact';
import { z } from 'zod';

import { Field } from '../parts.ts';
import type { Section } from '../section.ts';

const inRome = new Intl.DateTimeFormat('en-GB', {
  timeZone: TIME_ZONE,
  dateStyle: 'full',
  timeStyle: 'short',
});
const moment = z.string().pipe(z.coerce.date('must be a moment such as 2027-01-08T10:00Z'));

export const clockSection: Section = {
  title: 'Time',

  render: ({ clock }) => html`
    <p id="now" data-live>In Rome it is <b>${inRome.format(clock.now())}</b></p>
    <form action="/clock/forward">
      <button class="quiet" name="hours" value="1">+1 hour</button>
      <button class="quiet" name="hours" value="24">+1 day</button>
      <button class="quiet" name="hours" value="168">+1 week</button>
    </form>
    <form action="/clock">
      <${Field} label="Go to" name="now" value=${`${new Date().toISOString().slice(0, 16)}Z`} />
      <button>Set the clock</button>
    </form>
  `,

  routes(app, { clock }) {
    async function moveTo(now: Date) {
      await clock.moveTo(now);
      return { now, message: 'The clock has moved.' };
    }
    app.post('/clock', (request) => moveTo(z.object({ now: moment }).parse(request.body).now));
    app.post('/clock/forward', (request) => {
      const { hours } = z
        .object({ hours: z.coerce.number().min(0).max(100_000) })
        .parse(request.body);
      return moveTo(fromNow(clock, hours * 60 * MINUTE_MS));
    });
  },
};
