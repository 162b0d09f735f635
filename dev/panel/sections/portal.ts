import { html } from 'htm/preact';
import { z } from 'zod';

import { callServer } from '../../call-server.ts';
import { servePortals } from '../../portal/portal.ts';
import { Field } from '../parts.ts';
import type { Section } from '../section.ts';

export const portalSection: Section = {
  title: 'Managers and portals',

  render: () => html`
    <p>
      Managers register on the <a href="/portal/A">portal of family A</a> or the${' '}
      <a href="/portal/B">portal of family B</a>. Only the operator removes one.
    </p>
    <form action="/managers/remove">
      <${Field} label="Manager's e-mail" name="email" type="email" required />
      <button>Remove the manager</button>
    </form>
  `,

  routes(app, world) {
    servePortals(app, world);
    app.post('/managers/remove', async (request) => {
      const query = z.object({ email: z.string() }).parse(request.body);
      await callServer(world, 'removeManager', { query });
      return { message: `${query.email} can no longer sign in.` };
    });
  },
};
