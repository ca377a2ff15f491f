import { verify, type KeyObject } from 'node:crypto';
import type { SignedResult } from './random-source.js';

export function isSignatureValid(result: SignedResult, publicKey: KeyObject): boolean {
  const signature = Buffer.from(result.signature, 'base64');
  return verify('sha512', Buffer.from(result.rawResult), publicKey, signature);
}
