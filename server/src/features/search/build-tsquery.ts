import type { Term } from './parse-terms.js';
import { getScopeLexemes, type SearchScope } from './search-documents.js';

/**
 * Returns the text of a tsquery that requires `scope` and every term, in any order.
 * `similarWords` maps a term's word to other spellings that also satisfy the term.
 */
export function buildTsquery(
  terms: Term[],
  scope: SearchScope,
  similarWords = new Map<string, string[]>(),
): string {
  const termClauses = terms.map(term => buildTermClause(term, similarWords.get(term.word) ?? []));
  return [...termClauses, ...getScopeLexemes(scope).map(quoteLexeme)].join(' & ');
}

/** "o'neal" becomes `('oneal':* | 'o' & 'neal':*)`. */
function buildTermClause({ word, parts }: Term, similarWords: string[]): string {
  const partsClause = [
    ...parts.slice(0, -1).map(quoteLexeme),
    ...parts.slice(-1).map(quotePrefix),
  ].join(' & ');
  const alternatives = new Set([quotePrefix(word), partsClause, ...similarWords.map(quoteLexeme)]);
  return `(${[...alternatives].join(' | ')})`;
}

/** A number is never a prefix: "10" must not match "#105". */
function quotePrefix(lexeme: string): string {
  return /\p{N}$/u.test(lexeme) ? quoteLexeme(lexeme) : `${quoteLexeme(lexeme)}:*`;
}

/** Needs no escaping, because `parseTerms` leaves no quote or backslash in a word. */
function quoteLexeme(lexeme: string): string {
  return `'${lexeme}'`;
}
