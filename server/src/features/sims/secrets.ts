import { createCipheriv, createDecipheriv } from 'node:crypto';

import { sign } from '../../secrets.ts';

const NONCE_BYTES = 12;

/** Tells keys apart without revealing them. Each sealed code starts with its key's, and a dot. */
export function fingerprintOf(simKey: string): string {
  return sign(simKey, 'fingerprint').slice(0, 12);
}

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
  const parts = [nonce, encrypted, cipher.getAuthTag()].map((part) => part.toString('base64url'));
  return [fingerprintOf(simKey), ...parts].join('.');
}

export function openSimCode(simKeys: string[], iccid: string, sealed: string): string {
  const [fingerprint, ...parts] = sealed.split('.');
  const simKey = simKeys.find((key) => fingerprintOf(key) === fingerprint);
  const [nonce, encrypted, tag] = parts.map((part) => Buffer.from(part, 'base64url'));
  if (!simKey || !nonce || !encrypted || !tag) throw new Error('No key opens this SIM code.');
  const decipher = createDecipheriv('aes-256-gcm', cipherKey(simKey), nonce, { authTagLength: 16 })
    .setAAD(Buffer.from(iccid))
    .setAuthTag(tag);
  return Buffer.concat([decipher.update(encrypted), decipher.final()]).toString();
}

function cipherKey(simKey: string): Buffer {
  return Buffer.from(sign(simKey, 'cipher'), 'base64url');
}
