import type { OfferFamily } from '@telecom/contract/features/accounts/rules';
import { html } from 'htm/preact';

import { companies } from '../demo/fleet.ts';
import { htmlPage } from '../html-page.ts';
import { formScript, panelStyles } from '../panel/page.ts';
import { Field } from '../panel/parts.ts';

export function renderPortal(family: OfferFamily): string {
  const title = `Business portal, offer family ${family}`;
  const demo = Object.values(companies).find(({ offerFamily }) => offerFamily === family);
  const VatField = () => html`
    <${Field}
      wide
      label="VAT number"
      name="vatNumber"
      inputmode="numeric"
      required
      value=${demo?.vatNumber}
    />
  `;

  const content = html`
    <header>
      <h1>${title}</h1>
      <p>
        A stand-in for the operator's portal. The real one first checks that you act for the
        company.
      </p>
    </header>
    <main>
      <section aria-labelledby="register">
        <h2 id="register">Register as a manager</h2>
        <form action="/portal/${family}/managers">
          <${VatField} />
          <${Field} wide label="E-mail" name="email" type="email" autocomplete="email" required />
          <${Field}
            wide
            label="Password"
            name="password"
            type="password"
            autocomplete="new-password"
            required
          />
          <button>Register</button>
        </form>
      </section>
      <section aria-labelledby="payment">
        <h2 id="payment">Change the payment method</h2>
        <form action="/portal/${family}/payment-method">
          <${VatField} />
          <${Field} label="Pay by">
            <select name="kind">
              <option value="directDebit">Direct debit</option>
              <option value="card">Card</option>
            </select>
          <//>
          <${Field}
            label="Last four digits"
            name="lastDigits"
            inputmode="numeric"
            maxlength="4"
            required
          />
          <button>Save the payment method</button>
        </form>
      </section>
    </main>
  `;

  return htmlPage({ title, styles: `${panelStyles} body { max-width: 560px }` }, [
    content,
    formScript,
  ]);
}
