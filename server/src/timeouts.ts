import pTimeout from 'p-timeout';

import { operatorMethods, type Operator } from './operator.ts';

/** How many milliseconds the server waits for each system that it depends on. */
export const defaultTimeouts = {
  network: 3000,
  // A top-up makes two calls, and both must end before the app stops waiting, at 30 seconds.
  gateway: 12_000,
  billing: 25_000,
  sms: 30_000,
  mail: 60_000,
  database: 60_000,
};

type Timeouts = typeof defaultTimeouts;

/** The same operator, whose calls fail once they take too long. What it did meanwhile is unknown. */
export function withTimeouts(operator: Operator, timeouts: Timeouts): Operator {
  function impatient<Name extends keyof Operator>(name: Name, milliseconds: number) {
    const part = operator[name] as unknown as Record<string, (...args: unknown[]) => unknown>;
    const methods = operatorMethods[name].map((method) => [
      method,
      (...args: unknown[]) =>
        pTimeout(
          Promise.try(() => part[method]!(...args)),
          { milliseconds, message: `${name}.${method} gave no answer in ${milliseconds} ms` },
        ),
    ]);
    return Object.fromEntries(methods) as Operator[Name];
  }

  return {
    sms: impatient('sms', timeouts.sms),
    backOffice: impatient('backOffice', timeouts.billing),
    payments: impatient('payments', timeouts.gateway),
    network: operator.network && impatient('network', timeouts.network),
  };
}
