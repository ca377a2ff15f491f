import { randomBytes } from 'node:crypto';

export function generateDatabaseName(): string {
  return `spotlot_test_${randomBytes(6).toString('hex')}`;
}
