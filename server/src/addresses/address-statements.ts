import { and, desc, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { addressAreas, addresses, addressSpellings } from './addresses.table.js';

const MAX_CANDIDATE_COUNT = 40;

const houseNumber = sql.placeholder('houseNumber');

function countMatches(placeholderName: string): SQL {
  return sql`(
    select count(*) from unnest(${sql.placeholder(placeholderName)}::tsquery[]) as text_query
    where (${addressAreas.nameWords} || ${addressAreas.localityWords}) @@ text_query
  )`;
}

/** Placeholders: the `tsquery` `nameQuery`, and the arrays `correctedQueries` and `exactQueries`. */
function selectAreas(executor: Executor, hasKind: SQL, tieBreakers: SQL[] = []) {
  const { id, name, locality, lat, lng, isInAuckland, nameWords } = getTableColumns(addressAreas);
  return executor
    .select({ id, name, locality, lat, lng, isInAuckland })
    .from(addressAreas)
    .where(and(hasKind, sql`${nameWords} @@ ${sql.placeholder('nameQuery')}::tsquery`))
    .orderBy(
      desc(countMatches('correctedQueries')),
      desc(countMatches('exactQueries')),
      desc(isInAuckland),
      ...tieBreakers,
      desc(addressAreas.addressCount),
    )
    .limit(MAX_CANDIDATE_COUNT);
}

/** Placeholders: `streetIds`, `houseNumber` and `unit`. */
function selectBuildings(executor: Executor) {
  const { streetId, number, numberHigh, suffix, unit } = getTableColumns(addresses);
  const building = [streetId, number, suffix, numberHigh];
  const isInRange = sql`${number} < ${houseNumber} and ${numberHigh} >= ${houseNumber}
    and (${houseNumber} - ${number}) % 2 = 0`;
  return executor
    .selectDistinctOn(building)
    .from(addresses)
    .where(
      and(
        sql`${streetId} = any(${sql.placeholder('streetIds')})`,
        sql`(${number} = ${houseNumber} or ${isInRange})`,
      ),
    )
    .orderBy(
      ...building,
      sql`${unit} is distinct from ${sql.placeholder('unit')}`,
      sql`${unit} nulls first`,
    );
}

function prepareStatements(executor: Executor) {
  // A literal kind, not a parameter, lets a cached plan use that kind's partial index.
  const isSuburb = sql`${addressAreas.kind} = 'suburb'`;
  const isStreet = sql`${addressAreas.kind} = 'street'`;
  // A scalar subquery, because the planner may turn EXISTS into a scan of every address.
  const hasNumber = sql`(
    select true from ${addresses}
    where ${addresses.streetId} = ${addressAreas.id} and ${addresses.number} = ${houseNumber}
    limit 1
  )`;
  return {
    spellings: executor
      .select()
      .from(addressSpellings)
      .where(sql`${addressSpellings.key} = any(${sql.placeholder('keys')})`)
      .prepare('find_address_spellings'),
    suburbs: selectAreas(executor, isSuburb).prepare('find_suburbs'),
    streets: selectAreas(executor, isStreet).prepare('find_streets'),
    streetsWithNumber: selectAreas(executor, isStreet, [sql`${hasNumber} nulls last`]).prepare(
      'find_streets_with_number',
    ),
    buildings: selectBuildings(executor).prepare('find_buildings'),
  };
}

const statementsByExecutor = new WeakMap<Executor, ReturnType<typeof prepareStatements>>();

/** Returns the search's prepared statements. They are built once, since each keystroke runs them. */
export function getAddressStatements(executor: Executor) {
  const statements = statementsByExecutor.get(executor) ?? prepareStatements(executor);
  statementsByExecutor.set(executor, statements);
  return statements;
}
