import { and, eq, or, sql } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import type { AreaCandidate, SearchTerm } from './address-ranking.js';
import { listSynonyms } from './address-words.js';
import { addressAreas, addressSpellings } from './addresses.table.js';

const MIN_PART_LENGTH = 2;
// These two bound the cost of one search. A query needs one split for its street and one for its
// suburb, and the number of ways to split a word grows with the square of its length.
const MAX_JOINED_WORD_COUNT = 2;
const MAX_JOINED_WORD_LENGTH = 24;

/**
 * Returns the words of `terms`, with a run-together name such as `mteden` replaced by its parts.
 *
 * @param areas The candidates that `terms` found. A term that starts one of their words is kept.
 */
export async function splitJoinedWords(
  executor: Executor,
  terms: SearchTerm[],
  areas: AreaCandidate[],
): Promise<string[]> {
  const areaWords = areas.flatMap(area => [...area.nameWords, ...area.localityWords]);
  const unknownTerms = terms
    .filter(({ word, corrections }) => !corrections.includes(word))
    .filter(({ word }) => !areaWords.some(areaWord => areaWord.startsWith(word)))
    .filter(({ word }) => word.length <= MAX_JOINED_WORD_LENGTH)
    .slice(0, MAX_JOINED_WORD_COUNT);

  const words: string[] = [];
  for (const term of terms) {
    const parts = unknownTerms.includes(term) ? await findNameParts(executor, term.word) : null;
    words.push(...(parts ?? [term.word]));
  }
  return words;
}

/** Returns the first split of `word` whose parts all occur in one street or suburb name. */
async function findNameParts(executor: Executor, word: string): Promise<string[] | null> {
  const splits = listSplits(word);
  if (splits.length === 0) return null;

  const storedWords = await findStoredWords(executor, splits.flat().flatMap(listSynonyms));
  const isStored = (part: string) => listSynonyms(part).some(synonym => storedWords.has(synonym));
  for (const parts of splits) {
    if (parts.every(isStored) && (await hasNameWithParts(executor, parts))) return parts;
  }
  return null;
}

/** Returns each way to read `word` as two parts, and then as three. */
function listSplits(word: string): string[][] {
  const pairs = listPairs(word);
  const triples = pairs.flatMap(([first, rest]) => listPairs(rest).map(pair => [first, ...pair]));
  return [...pairs, ...triples];
}

function listPairs(word: string): [string, string][] {
  const pairs: [string, string][] = [];
  for (let index = MIN_PART_LENGTH; index <= word.length - MIN_PART_LENGTH; index += 1) {
    pairs.push([word.slice(0, index), word.slice(index)]);
  }
  return pairs;
}

async function findStoredWords(executor: Executor, words: string[]): Promise<Set<string>> {
  const { key, word } = addressSpellings;
  const rows = await executor
    .select({ word })
    .from(addressSpellings)
    .where(and(sql`${key} = any(${sql.param([...new Set(words)])})`, eq(key, word)));
  return new Set(rows.map(row => row.word));
}

async function hasNameWithParts(executor: Executor, parts: string[]): Promise<boolean> {
  const textQuery = parts.map(part => `(${listSynonyms(part).join('|')})`).join('&');
  const hasParts = sql`${addressAreas.nameWords} @@ ${textQuery}::tsquery`;
  // Each kind has its own partial index, which the planner uses only if the kind is named.
  const hasIndexedKind = or(eq(addressAreas.kind, 'street'), eq(addressAreas.kind, 'suburb'));
  return (await executor.$count(addressAreas, and(hasIndexedKind, hasParts))) > 0;
}
