import { html } from 'htm/preact';

import { DEMO_PASSWORD, demoLogins, unregisteredNumbers } from '../../demo/logins.ts';
import { Table } from '../parts.ts';
import type { Section } from '../section.ts';

export const loginsSection: Section = {
  title: 'Demo logins',

  render: () => html`
    <p>The password of each is <b>${DEMO_PASSWORD}</b></p>
    <${Table} rows=${demoLogins.map(({ name, about }) => [name, about])} />
    <p>Numbers to register, in family A: ${unregisteredNumbers.join(', ')}.</p>
  `,
};
