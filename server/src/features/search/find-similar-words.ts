import { sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { searchWords } from '../../db/schema/search.js';
import { isSpellable, type Term } from './parse-terms.js';

const MAX_SIMILAR_WORD_COUNT = 8;

/** Maps the word of each spellable term to the words that the member may have meant. */
export async function findSimilarWords(
  db: Queryable,
  terms: Term[],
): Promise<Map<string, string[]>> {
  const typedWords = terms.map(term => term.word).filter(isSpellable);
  const { rows } = await db.execute<{ typedWord: string; similarWords: string[] }>(sql`
    select typed_word as "typedWord", array(
      select word from ${searchWords} where word % typed_word
      order by word <-> typed_word, word limit ${MAX_SIMILAR_WORD_COUNT}
    ) as "similarWords"
    from unnest(${sql.param(typedWords)}::text[]) as typed_word`);

  return new Map(
    rows.map(({ typedWord, similarWords }) => [
      typedWord,
      [...similarWords, ...listTranspositions(typedWord)],
    ]),
  );
}

/** Two swapped letters change up to four trigrams, so `%` does not relate "jodran" to "jordan". */
function listTranspositions(word: string): string[] {
  const letters = Array.from(word);
  return letters
    .slice(1)
    .map((letter, index) =>
      [...letters.slice(0, index), letter, letters[index], ...letters.slice(index + 2)].join(''),
    );
}
