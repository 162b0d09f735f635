import { html } from 'htm/preact';
import { z } from 'zod';

import type { World } from '../../world.ts';
import { PanelError, type Section } from '../section.ts';

const SHOWN = 5;

const index = z.coerce.number().int();

export const mailSection: Section = {
  title: 'Mail',

  render: (world) => html`
    <p>Every address at refused.example is refused.</p>
    <form action="/mail/server">
      <button class="quiet" name="state" value="down">Take the mail server down</button>
      <button class="quiet" name="state" value="up">Bring it back</button>
    </form>
    <div id="mail" data-live>
      <p>
        The mail server is <b>${world.mail.state.isDown ? 'down' : 'up'}</b>.
        ${world.mail.messages.length > 0 ? ' Newest first.' : ' No mail yet.'}
      </p>
      <table style="overflow-wrap: anywhere">
        ${describeMail(world).slice(-SHOWN).reverse().map(mailRow)}
      </table>
    </div>
  `,

  routes(app, world) {
    app.get('/mail', (request) => {
      const { to } = z.object({ to: z.string().optional() }).parse(request.query);
      return describeMail(world).filter((mail) => !to || mail.to.includes(to));
    });

    app.get('/mail/:message/attachments/:file', (request, reply) => {
      const { message, file } = z.object({ message: index, file: index }).parse(request.params);
      const attachment = world.mail.messages[message]?.attachments[file];
      if (!attachment) throw new PanelError('There is no such attachment.');
      return reply.type(attachment.contentType).send(attachment.content);
    });

    app.post('/mail/server', (request) => {
      const { state } = z.object({ state: z.enum(['up', 'down']) }).parse(request.body);
      world.mail.state.isDown = state === 'down';
      return { message: state === 'down' ? 'Mail will wait.' : 'Waiting mail goes out.' };
    });
  },
};

function describeMail({ mail }: World) {
  return mail.messages.map(({ recipients, subject, text, attachments }, message) => ({
    to: recipients,
    subject,
    text,
    attachments: attachments.map(({ filename }, file) => ({
      filename,
      url: `/mail/${message}/attachments/${file}`,
    })),
  }));
}

function mailRow({ to, subject, text, attachments }: ReturnType<typeof describeMail>[number]) {
  return html`<tr>
    <td>
      <b>${subject}</b>
      <p>To ${to.join(', ')}</p>
      <div style="white-space: pre-line">${text}</div>
      ${attachments.map(({ filename, url }) => html`<p style="padding-block: 4px"><a href=${url} target="_blank">${filename}</a></p>`)}
    </td>
  </tr>`;
}
