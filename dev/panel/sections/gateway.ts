import { html } from 'htm/preact';

import type { Section } from '../section.ts';

export const gatewaySection: Section = { title: 'gateway', render: () => html`<p />` };
