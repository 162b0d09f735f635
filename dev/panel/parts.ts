import { html } from 'htm/preact';
import type { ComponentChildren } from 'preact';

interface FieldProps {
  label: string;
  wide?: boolean;
  /** The control, if it is not an input. Any other property is the input's. */
  children?: ComponentChildren;
}

export function Field({ label, wide, children, ...input }: FieldProps) {
  const control = children ?? html`<input ...${input} />`;
  return html`<label class=${wide && 'wide'}>${label}${control}</label>`;
}

/** A table whose first column names each row. */
export function Table({ rows }: { rows: ComponentChildren[][] }) {
  return html`<table>
    ${rows.map(tableRow)}
  </table>`;
}

function tableRow([name, ...cells]: ComponentChildren[]) {
  return html`
    <tr>
      <th scope="row">${name}</th>
      ${cells.map((cell) => html`<td>${cell}</td>`)}
    </tr>
  `;
}
