import { html } from 'htm/preact';

import { DEMO_PASSWORD, demoLogins, unregisteredNumbers } from '../../demo/logins.ts';
import type { Section } from '../section.ts';

export const loginsSection: Section = {
  title: 'Demo logins',

  render: () => html`
    <p>The password of each is <b>${DEMO_PASSWORD}</b></p>
    <table>
      ${demoLogins.map(
        ({ name, about }) =>
          html`<tr>
            <th scope="row">${name}</th>
            <td>${about}</td>
          </tr>`,
      )}
    </table>
    <p>Numbers to register, in family A: ${unregisteredNumbers.join(', ')}.</p>
  `,
};
