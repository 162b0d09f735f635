import { dinero, EUR, toDecimal } from 'dinero.js';

/** `€1.234,56` in every language. `Intl` would give `1234,56 €`. */
export function formatEuros(amountCents: number): string {
  const decimal = toDecimal(dinero({ amount: Math.abs(amountCents), currency: EUR }));
  const italian = decimal.replace('.', ',').replace(/\B(?=(\d{3})+,)/g, '.');
  return `${amountCents < 0 ? '-' : ''}€${italian}`;
}
