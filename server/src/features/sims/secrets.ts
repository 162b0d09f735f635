import { createCipheriv, createDecipheriv } from 'node:crypto';

import type { Db } from '../../db/database.ts';
import { sign } from '../../secrets.ts';
import { SetupError } from '../../setup-error.ts';

const NONCE_BYTES = 12;

/**
 * Encrypts a PIN or PUK with AES-256-GCM, bound to its SIM. The nonce is a keyed hash of what is
 * encrypted, so a replayed record gives the same bytes and no other value shares them.
 */
export function sealSimCode(simKey: string, iccid: string, code: string): string {
  const nonce = Buffer.from(sign(simKey, 'nonce', iccid, code), 'base64url').subarray(
    0,
    NONCE_BYTES,
  );
  const cipher = createCipheriv('aes-256-gcm', cipherKey(simKey), nonce).setAAD(Buffer.from(iccid));
  const encrypted = Buffer.concat([cipher.update(code), cipher.final()]);
  return [nonce, encrypted, cipher.getAuthTag()]
    .map((part) => part.toString('base64url'))
    .join('.');
}

export function openSimCode(simKey: string, iccid: string, sealed: string): string {
  const [nonce, encrypted, tag] = sealed.split('.').map((part) => Buffer.from(part, 'base64url'));
  if (!nonce || !encrypted || !tag) throw new Error('A stored SIM code is malformed.');
  const decipher = createDecipheriv('aes-256-gcm', cipherKey(simKey), nonce, { authTagLength: 16 })
    .setAAD(Buffer.from(iccid))
    .setAuthTag(tag);
  return Buffer.concat([decipher.update(encrypted), decipher.final()]).toString();
}

/** The first server to start on a database decides its key. */
export async function adoptSimKey(db: Db, simKey: string): Promise<void> {
  await db
    .insertInto('simKey')
    .values({ fingerprint: sign(simKey, 'fingerprint') })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await requireSimKey(db, simKey);
}

/** PINs written under another key could never be read again. */
export async function requireSimKey(db: Db, simKey: string): Promise<void> {
  const adopted = await db.selectFrom('simKey').select('fingerprint').executeTakeFirst();
  if (!adopted) {
    throw new SetupError('Start the server once on this database, so that SIM_KEY can be checked.');
  }
  if (adopted.fingerprint !== sign(simKey, 'fingerprint')) {
    throw new SetupError("Set SIM_KEY to the key that this database's PINs are encrypted with.");
  }
}

function cipherKey(simKey: string): Buffer {
  return Buffer.from(sign(simKey, 'cipher'), 'base64url');
}
