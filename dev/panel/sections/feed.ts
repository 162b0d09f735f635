import { Readable } from 'node:stream';

import { feedKinds } from '@telecom/server/features/feed-kinds';
import { readJsonLines } from '@telecom/server/features/feed/json-lines';
import { html } from 'htm/preact';
import { z } from 'zod';

import { Field, Table } from '../parts.ts';
import { PanelError, type Section } from '../section.ts';

const kinds = [...feedKinds.keys()];

export const feedSection: Section = {
  title: 'Billing feed',

  async render({ mirror }) {
    const rejected = await mirror
      .selectFrom('rejectedRecords')
      .select(['kind', 'position', 'reason'])
      .orderBy('id', 'desc')
      .limit(5)
      .execute();
    const rows = rejected.map(({ kind, position, reason }) => [`${kind} ${position}`, reason]);

    return html`
      <form action="/billing">
        <${Field} wide label="Records, one JSON object on each line">
          <textarea name="records" rows="3" required></textarea>
        <//>
        <${Field} label="Kind">
          <select name="kind">
            ${kinds.map((kind) => html`<option>${kind}</option>`)}
          </select>
        <//>
        <button>Publish</button>
      </form>
      <div id="rejected" data-live>
        <p>
          ${rejected.length > 0 ? 'The latest rejected records:' : 'No record has been rejected.'}
        </p>
        <${Table} rows=${rows} />
      </div>
    `;
  },

  routes(app, { billing, runRoutines }) {
    async function publish(kind: string, bytes: Readable | Buffer[]) {
      if (!feedKinds.has(kind)) throw new PanelError(`The kinds are: ${kinds.join(', ')}.`);
      // What billing would have reported by now comes first, so it cannot overwrite these.
      await runRoutines();
      let count = 0;
      for await (const entries of readJsonLines(bytes)) {
        await billing.publish(
          kind,
          entries.map(({ record }) => record),
        );
        count += entries.length;
      }
      return { count, message: `Records published: ${count}.` };
    }

    app.addContentTypeParser('application/x-ndjson', (_request, body, done) => done(null, body));
    app.post<{ Params: { kind: string } }>('/billing/:kind', ({ params, body }) => {
      if (!(body instanceof Readable)) throw new PanelError('Send application/x-ndjson.');
      return publish(params.kind, body);
    });
    app.post('/billing', (request) => {
      const { kind, records } = z
        .object({ kind: z.string(), records: z.string() })
        .parse(request.body);
      return publish(kind, [Buffer.from(records)]);
    });
  },
};
