import { html } from 'htm/preact';

import type { Section } from '../section.ts';

export const companySection: Section = { title: 'company', render: () => html`<p />` };
