import { html } from 'htm/preact';

import type { Section } from '../section.ts';

export const portalSection: Section = { title: 'portal', render: () => html`<p />` };
