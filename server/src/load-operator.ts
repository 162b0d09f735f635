import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

import { operatorMethods, type Operator } from './operator.ts';
import { SetupError } from './setup-error.ts';

const optionalParts = new Set(['network']);

/** Imports the operator's module, and checks that its default export has every method. */
export async function loadOperator(path: string): Promise<Operator> {
  const { default: operator } = await import(pathToFileURL(resolve(path)).href).catch(
    (error: unknown) => {
      throw new SetupError(`OPERATOR_MODULE must name an ES module that loads (${String(error)}).`);
    },
  );

  const missing = Object.entries(operatorMethods)
    .filter(([part]) => operator?.[part] || !optionalParts.has(part))
    .flatMap(([part, methods]) =>
      methods
        .filter((method) => typeof operator?.[part]?.[method] !== 'function')
        .map((method) => `${part}.${method}`),
    );
  if (missing.length > 0) {
    throw new SetupError(
      `Add these to the default export of OPERATOR_MODULE: ${missing.join(', ')}.`,
    );
  }
  return operator;
}
