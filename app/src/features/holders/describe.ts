import type { Holder } from '@telecom/contract/features/holders/schemas';
import { formatPhone } from '@telecom/contract/phone';

const joined = (...parts: (string | null)[]) => parts.filter(Boolean).join(' · ');

/** `Anna Neri · Vendite`, or undefined for a line that has neither. */
export function describeHolder({ holderName, costCentre }: Holder): string | undefined {
  return joined(holderName, costCentre) || undefined;
}

/** `347 111 2233 · Anna Neri` */
export function describeLine(number: string, holderName: string | null): string {
  return joined(formatPhone(number), holderName);
}
