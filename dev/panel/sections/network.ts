import { html } from 'htm/preact';

import type { Section } from '../section.ts';

export const networkSection: Section = { title: 'network', render: () => html`<p />` };
