import { html } from 'htm/preact';

import type { Section } from '../section.ts';

export const invoicesSection: Section = { title: 'invoices', render: () => html`<p />` };
