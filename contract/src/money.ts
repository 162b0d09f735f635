import { dinero, EUR, toDecimal } from 'dinero.js';

/** `€1.234,56` in every language. `Intl` would give `1234,56 €`. */
export function formatEuros(amountCents: number): string {
  const decimal = toDecimal(dinero({ amount: Math.abs(amountCents), currency: EUR }));
  const italian = decimal.replace('.', ',').replace(/\B(?=(\d{3})+,)/g, '.');
  return `${amountCents < 0 ? '-' : ''}€${italian}`;
}

/** `+€12,00` or `-€12,00`: by how much an amount has moved. */
export function formatEuroChange(amountCents: number): string {
  return `${amountCents > 0 ? '+' : ''}${formatEuros(amountCents)}`;
}

export function sumOf<Field extends string>(
  items: readonly Record<NoInfer<Field>, number>[],
  field: Field,
): number {
  return items.reduce((sum, item) => sum + item[field], 0);
}

/**
 * Divides an amount in proportion to weights whose sum is not zero. The shares add up to it, and
 * each is within a cent of exact. Dinero's `allocate` takes no negative weight, such as a refund.
 */
export function shareOut(amountCents: number, weights: number[]): number[] {
  // A credit note then mirrors the invoice that it cancels, line by line.
  if (amountCents < 0) return shareOut(-amountCents, weights).map((share) => 0 - share);

  const sum = weights.reduce((total, weight) => total + weight, 0);
  const whole = BigInt(Math.abs(sum));
  const shares = weights.map((weight) => {
    const exact = BigInt(amountCents) * BigInt(Math.sign(sum) * weight);
    const remainder = ((exact % whole) + whole) % whole;
    return { cents: Number((exact - remainder) / whole), remainder: Number(remainder) };
  });

  const spareCents = amountCents - sumOf(shares, 'cents');
  const neediest = [...shares].sort((a, b) => b.remainder - a.remainder);
  for (const share of neediest.slice(0, spareCents)) share.cents += 1;
  return shares.map((share) => share.cents);
}
