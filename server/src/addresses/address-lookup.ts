import type { Executor } from '../database/database.js';
import type { AreaCandidate, SearchTerm } from './address-ranking.js';
import { getAddressStatements } from './address-statements.js';
import { listSpellingKeys, listSynonyms, splitWords } from './address-words.js';
import type { addresses } from './addresses.table.js';
import type { HouseNumber } from './house-number.js';

const MIN_INNER_PREFIX_LENGTH = 3;

export type AddressRow = typeof addresses.$inferSelect;

/** Adds to each word its synonyms and the stored words that are one letter away. */
export async function buildSearchTerms(executor: Executor, words: string[]): Promise<SearchTerm[]> {
  const spellings = await getAddressStatements(executor).spellings.execute({
    keys: words.flatMap(listSpellingKeys),
  });

  return words.map((word, index) => {
    const keys = listSpellingKeys(word);
    const similarWords = spellings.filter(({ key }) => keys.includes(key)).map(row => row.word);
    return {
      word,
      synonyms: listSynonyms(word),
      corrections: [...new Set(similarWords.flatMap(listSynonyms))],
      isPrefix: index === words.length - 1 || word.length >= MIN_INNER_PREFIX_LENGTH,
    };
  });
}

function toExactTextQuery(term: SearchTerm): string {
  return [...term.synonyms, ...(term.isPrefix ? [`${term.word}:*`] : [])].join('|');
}

function toCorrectedTextQuery(term: SearchTerm): string {
  return [toExactTextQuery(term), ...term.corrections].join('|');
}

/** An area's name must match one of `nameTerms`; its rank depends on all of `terms`. */
function buildAreaParameters(nameTerms: SearchTerm[], terms: SearchTerm[]) {
  return {
    nameQuery: nameTerms.map(toCorrectedTextQuery).join('|'),
    correctedQueries: terms.map(toCorrectedTextQuery),
    exactQueries: terms.map(toExactTextQuery),
  };
}

/** The stored vectors are sorted, and ranking needs the words in their written order. */
function toAreaCandidate(row: Omit<AreaCandidate, 'nameWords' | 'localityWords'>): AreaCandidate {
  return { ...row, nameWords: splitWords(row.name), localityWords: splitWords(row.locality) };
}

export async function findSuburbs(
  executor: Executor,
  terms: SearchTerm[],
): Promise<AreaCandidate[]> {
  const { suburbs } = getAddressStatements(executor);
  const rows = await suburbs.execute(buildAreaParameters(terms, terms));
  return rows.map(toAreaCandidate);
}

/** Returns the streets whose name has the first term, or the second after `st`, `mt` or `te`. */
export async function findStreets(
  executor: Executor,
  terms: SearchTerm[],
  houseNumber: HouseNumber | null,
): Promise<AreaCandidate[]> {
  const { streets, streetsWithNumber } = getAddressStatements(executor);
  const [firstLength = 0, secondLength = 0] = terms.map(({ word }) => word.length);
  const nameTerms = firstLength <= 2 && secondLength > 2 ? terms.slice(1, 2) : terms.slice(0, 1);
  const parameters = buildAreaParameters(nameTerms, terms);
  const rows = houseNumber
    ? await streetsWithNumber.execute({ ...parameters, houseNumber: houseNumber.number })
    : await streets.execute(parameters);
  return rows.map(toAreaCandidate);
}

/**
 * Returns, for each street, one row per building that has `houseNumber.number` or a range that
 * spans it on the same side of the street. The row is the typed unit's when that exists.
 */
export function findBuildings(
  executor: Executor,
  streetIds: number[],
  { number, unit }: HouseNumber,
): Promise<AddressRow[]> {
  return getAddressStatements(executor).buildings.execute({ streetIds, houseNumber: number, unit });
}
