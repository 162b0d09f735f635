import { html } from 'htm/preact';

import type { Section } from '../section.ts';

export const fixedLinesSection: Section = { title: 'fixed-lines', render: () => html`<p />` };
