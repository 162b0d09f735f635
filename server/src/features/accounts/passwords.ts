import { randomUUID } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';
import { meetsPasswordRule } from '@telecom/contract/features/accounts/rules';
import { dictionary } from '@zxcvbn-ts/language-common';

import { Refusal } from '../../http/refusal.ts';

const commonPasswords = new Set(dictionary['passwords-common'].filter(meetsPasswordRule));

const hashOfNoPassword = await hash(randomUUID());

export function requireGoodPassword(password: string): void {
  if (!meetsPasswordRule(password)) throw new Refusal('weakPassword');
  if (commonPasswords.has(password.toLowerCase())) throw new Refusal('commonPassword');
}

/** Argon2id. Keyboards differ in how they encode an accent, so the text is normalised first. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Takes as long without a stored password, so that the time does not tell who has a login. */
export function isRightPassword(password: string, storedHash: string | null | undefined) {
  return verify(storedHash ?? hashOfNoPassword, password.normalize('NFKC'));
}
