import { createHmac } from 'node:crypto';
import type { Config } from '../../config.js';

/** Without EMAIL_HASH_KEY, a copy of the database cannot be used to test guesses of `text`. */
export function computeKeyedHash(config: Config, text: string): string {
  return createHmac('sha256', config.EMAIL_HASH_KEY).update(text).digest('hex');
}
