import { createPrivateKey, generateKeyPairSync, type KeyObject } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export function generateSigningKey(): KeyObject {
  return generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;
}

/** The key is kept on disk, so that certificates still verify after a restart. */
export function loadSigningKey(dataDirectory: string): KeyObject {
  const keyPath = path.join(dataDirectory, 'signing-key.pem');
  if (!existsSync(keyPath)) {
    mkdirSync(dataDirectory, { recursive: true });
    writeFileSync(keyPath, generateSigningKey().export({ type: 'pkcs8', format: 'pem' }));
  }
  return createPrivateKey(readFileSync(keyPath));
}
