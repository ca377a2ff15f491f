import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import type { ListingRow } from '../../db/schema/listings.js';
import { searchDocuments, searchWords } from '../../db/schema/search.js';
import { isSpellable, parseTerms } from './parse-terms.js';

export type SearchScope = Pick<ListingRow, 'currency'> & Partial<Pick<ListingRow, 'category'>>;

/** Lexemes that no text produces. They let the GIN index filter by currency and category too. */
export function getScopeLexemes({ currency, category }: SearchScope): string[] {
  return category ? [`@${currency}`, `@${category}`] : [`@${currency}`];
}

export async function addSearchDocument(tx: Transaction, listing: ListingRow): Promise<void> {
  const terms = await parseTerms(tx, `${listing.title} ${listing.description}`);
  // Sorted, so that concurrent approvals lock shared words in one order and cannot deadlock.
  const words = [...new Set(terms.flatMap(term => [term.word, ...term.parts]))].sort();
  const lexemes = [...words, ...getScopeLexemes(listing)];

  await tx.insert(searchDocuments).values({
    listingId: listing.id,
    lexemes: sql`array_to_tsvector(${sql.param(lexemes)}::text[])`,
  });
  await tx
    .insert(searchWords)
    .select(sql`select unnest(${sql.param(words.filter(isSpellable))}::text[]), ${listing.endsAt}`)
    .onConflictDoUpdate({
      target: searchWords.word,
      set: { expiresAt: sql`excluded.expires_at` },
      setWhere: sql`${searchWords.expiresAt} < excluded.expires_at`,
    });
}

export async function removeSearchDocument(tx: Transaction, listingId: string): Promise<void> {
  await tx.delete(searchDocuments).where(eq(searchDocuments.listingId, listingId));
}
