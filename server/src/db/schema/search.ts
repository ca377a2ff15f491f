import { customType, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from './columns.js';
import { listings } from './listings.js';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

// Searches far outnumber approvals, and each would have to scan a pending list of new entries.
const GIN_OPTIONS = { fastupdate: 'off' };

/** One row per live listing. Separate from `listings`, so that a purchase writes to no GIN index. */
export const searchDocuments = pgTable(
  'search_documents',
  {
    listingId: uuid()
      .primaryKey()
      .references(() => listings.id),
    lexemes: tsvector().notNull(),
  },
  table => [index('search_documents_lexemes_index').using('gin', table.lexemes).with(GIN_OPTIONS)],
);

/** The distinct words of live listings: the candidates for a similar spelling. */
export const searchWords = pgTable(
  'search_words',
  {
    word: text().primaryKey(),
    /** The latest `endsAt` of the listings that contain the word. */
    expiresAt: timestamptz().notNull(),
  },
  table => [
    index('search_words_trigram_index')
      .using('gin', table.word.op('gin_trgm_ops'))
      .with(GIN_OPTIONS),
    index('search_words_expiry_index').on(table.expiresAt),
  ],
);
