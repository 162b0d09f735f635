import { formatEuros } from '@telecom/contract/money';
import { html } from 'htm/preact';

import { htmlPage } from '../html-page.ts';
import type { Payment } from '../stand-ins/ledger.ts';

// It looks unlike the app and the panel, since it belongs to neither.
const styles = `
  body { max-width: 400px; margin: 12vh auto; padding: 24px; font: 17px/1.5 Georgia, serif; }
  h1 { color: #6b1530; }
  button { width: 100%; margin-top: 12px; padding: 14px; border: 1px solid #6b1530; font: inherit; }
  button[value='approve'] { background: #6b1530; color: white; }
`;

/** The page on which the cardholder's bank asks for approval (3-D Secure). */
export function renderBankPage({ stage, amountCents }: Payment): string {
  const amount = formatEuros(amountCents);
  const question = html`
    <p>Do you approve the payment of <b>${amount}</b> for a top-up?</p>
    <form method="post">
      <button name="answer" value="approve">Approve</button>
      <button name="answer" value="deny">Deny</button>
    </form>
  `;
  const verdict = stage === 'failed' ? 'was not approved' : 'is approved';
  const outcome = html`<p>
    The payment of <b>${amount}</b> ${verdict}. Close this page to go back to the app.
  </p>`;

  return htmlPage(
    { title: 'Test Bank', styles },
    html`
      <main>
        <h1>Test Bank</h1>
        ${stage === 'approval' ? question : outcome}
      </main>
    `,
  );
}
