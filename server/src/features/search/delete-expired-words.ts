import { inArray, lte } from 'drizzle-orm';
import { searchWords } from '../../db/schema/search.js';
import type { Dependencies } from '../../dependencies.js';

const BATCH_SIZE = 1_000;

export async function deleteExpiredSearchWords({ db, clock }: Dependencies): Promise<number> {
  const expiredWords = db
    .select({ word: searchWords.word })
    .from(searchWords)
    .where(lte(searchWords.expiresAt, clock.getCurrentTime()))
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  const { rowCount } = await db.delete(searchWords).where(inArray(searchWords.word, expiredWords));
  return rowCount ?? 0;
}
