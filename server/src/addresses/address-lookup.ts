import { and, desc, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import type { AreaCandidate, SearchTerm } from './address-ranking.js';
import { listSpellingKeys, listSynonyms, splitWords } from './address-words.js';
import { addressAreas, addresses, addressSpellings } from './addresses.table.js';
import type { HouseNumber } from './house-number.js';

const MAX_CANDIDATE_COUNT = 40;
const MIN_INNER_PREFIX_LENGTH = 3;

// Each query here is a named prepared statement, which saves parsing it on every search. Its SQL
// text must therefore be constant: pass a list as one array parameter.

export type AddressRow = typeof addresses.$inferSelect;

/** Adds to each word its synonyms and the stored words that are one letter away. */
export async function buildSearchTerms(executor: Executor, words: string[]): Promise<SearchTerm[]> {
  const spellings = await executor
    .select()
    .from(addressSpellings)
    .where(sql`${addressSpellings.key} = any(${sql.param(words.flatMap(listSpellingKeys))})`)
    .prepare('find_address_spellings')
    .execute();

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

function countMatches(textQueries: string[]): SQL {
  return sql`(
    select count(*) from unnest(${sql.param(textQueries)}::tsquery[]) as text_query
    where (${addressAreas.nameWords} || ${addressAreas.localityWords}) @@ text_query
  )`;
}

async function findAreas(
  executor: Executor,
  statementName: string,
  condition: SQL | undefined,
  terms: SearchTerm[],
  tieBreakers: SQL[] = [],
): Promise<AreaCandidate[]> {
  const { id, name, locality, lat, lng, isInAuckland } = getTableColumns(addressAreas);
  const rows = await executor
    .select({ id, name, locality, lat, lng, isInAuckland })
    .from(addressAreas)
    .where(condition)
    .orderBy(
      desc(countMatches(terms.map(toCorrectedTextQuery))),
      desc(countMatches(terms.map(toExactTextQuery))),
      desc(isInAuckland),
      ...tieBreakers,
      desc(addressAreas.addressCount),
    )
    .limit(MAX_CANDIDATE_COUNT)
    .prepare(statementName)
    .execute();
  // The stored vectors are sorted, and ranking needs the words in their written order.
  return rows.map(row => ({
    ...row,
    nameWords: splitWords(row.name),
    localityWords: splitWords(row.locality),
  }));
}

function matchName(terms: SearchTerm[]): SQL {
  return sql`${addressAreas.nameWords} @@ ${terms.map(toCorrectedTextQuery).join('|')}::tsquery`;
}

export function findSuburbs(executor: Executor, terms: SearchTerm[]): Promise<AreaCandidate[]> {
  return findAreas(
    executor,
    'find_suburbs',
    and(sql`${addressAreas.kind} = 'suburb'`, matchName(terms)),
    terms,
  );
}

/** Returns the streets whose name has the first term, or the second after `st`, `mt` or `te`. */
export function findStreets(
  executor: Executor,
  terms: SearchTerm[],
  houseNumber: HouseNumber | null,
): Promise<AreaCandidate[]> {
  const [firstLength = 0, secondLength = 0] = terms.map(({ word }) => word.length);
  const keyTerms = firstLength <= 2 && secondLength > 2 ? terms.slice(1, 2) : terms.slice(0, 1);
  const condition = and(sql`${addressAreas.kind} = 'street'`, matchName(keyTerms));
  if (!houseNumber) return findAreas(executor, 'find_streets', condition, terms);

  // A scalar subquery, because the planner may turn EXISTS into a scan of every address.
  const hasNumber = sql`(
    select true from ${addresses}
    where ${addresses.streetId} = ${addressAreas.id} and ${addresses.number} = ${houseNumber.number}
    limit 1
  )`;
  return findAreas(executor, 'find_streets_with_number', condition, terms, [
    sql`${hasNumber} nulls last`,
  ]);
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
  const building = [addresses.streetId, addresses.number, addresses.suffix, addresses.numberHigh];
  const isInRange = sql`${addresses.number} < ${number} and ${addresses.numberHigh} >= ${number} and (${number} - ${addresses.number}) % 2 = 0`;
  return executor
    .selectDistinctOn(building)
    .from(addresses)
    .where(
      and(
        sql`${addresses.streetId} = any(${sql.param(streetIds)})`,
        sql`(${addresses.number} = ${number} or ${isInRange})`,
      ),
    )
    .orderBy(
      ...building,
      sql`${addresses.unit} is distinct from ${unit}`,
      sql`${addresses.unit} nulls first`,
    )
    .prepare('find_buildings')
    .execute();
}
