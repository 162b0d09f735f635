import { html } from 'htm/preact';

import type { Section } from '../section.ts';

export const mailSection: Section = { title: 'mail', render: () => html`<p />` };
