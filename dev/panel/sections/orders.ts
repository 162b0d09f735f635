import { html } from 'htm/preact';

import type { Section } from '../section.ts';

export const ordersSection: Section = { title: 'orders', render: () => html`<p />` };
