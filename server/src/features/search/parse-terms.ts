import { sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { getSingleRow } from '../../db/rows.js';

/** Letters and digits with any punctuation inside them: "o'neal", "all-star", "2019-20". */
const TERM_PATTERN = /[\p{L}\p{N}](?:['.&-]?[\p{L}\p{N}]){0,63}/gu;
/** A decimal stays whole, so that the grade 9.5 is neither 9 nor 5. */
const PART_PATTERN = /\p{L}+|\p{N}+(?:\.\p{N}+)?/gu;
const COMBINING_MARK_PATTERN = /\p{M}/gu;
const THOUSANDS_SEPARATOR_PATTERN = /(?<=\d),(?=\d{3}\b)/g;
const SHORT_NUMBER_PATTERN = /^\d{1,5}$/;

export interface Term {
  /** "o'neal" has the parts "o" and "neal", and "psa10" has "psa" and "10". */
  parts: string[];
  /** The parts without punctuation between them: "oneal". */
  word: string;
}

/** Splits a listing's text or a query into terms in lower case without accents. */
export async function parseTerms(db: Queryable, text: string): Promise<Term[]> {
  const normalizedText = await normalizeText(db, text);
  return [...new Set(normalizedText.match(TERM_PATTERN))].flatMap(termText => {
    const parts = termText.match(PART_PATTERN) ?? [];
    const word = parts.join('');
    // The season "2019-20" is also "201920", but the score "2-7" is not the number 27.
    return SHORT_NUMBER_PATTERN.test(word)
      ? parts.map(part => ({ parts: [part], word: part }))
      : [{ parts, word }];
  });
}

/** Whether `word` can be misspelt. A number or a very short word has no similar spellings. */
export function isSpellable(word: string): boolean {
  return /^\p{L}{4,}$/u.test(word);
}

async function normalizeText(db: Queryable, text: string): Promise<string> {
  // `unaccent` also converts what Unicode does not decompose, such as "ø", "ß" and curly quotes.
  const { rows } = await db.execute<{ text: string }>(sql`select unaccent(${text}) as text`);
  return getSingleRow(rows)
    .text.normalize('NFD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(THOUSANDS_SEPARATOR_PATTERN, '');
}
